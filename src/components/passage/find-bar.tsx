import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, maxFontScale, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { PassageFind } from '@/hooks/use-passage-find';
import { formatNumber } from '@/lib/format/format-count';

import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { SearchField } from '../ui/search-field';
import { surfaces } from '../ui/surfaces';

export function FindBar({ find, onDone }: { find: PassageFind; onDone: () => void }) {
  const insets = useSafeAreaInsets();
  const { query, matches, activeIndex, setQuery, stepMatch } = find;
  const hasMatches = matches.length > 0;
  const position = hasMatches
    ? `${formatNumber(activeIndex + 1)} of ${formatNumber(matches.length)}`
    : 'No matches';
  const status = query.trim() === '' ? null : position;
  useAnnouncement(status);

  // A query from an earlier Find continues from where the reader is now.
  const resumeQuery = useEffectEvent(() => query !== '' && setQuery(query));
  useEffect(() => void resumeQuery(), []);

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.dock}>
      <View style={[surfaces.divided, styles.bar, { paddingBottom: insets.bottom + space.sm }]}>
        <View style={styles.field}>
          <SearchField
            autoFocus
            selectTextOnFocus
            hasIcon={status === null}
            label="Find in passage"
            placeholder="Find"
            submitBehavior="submit"
            maxFontSizeMultiplier={maxFontScale.compact}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => stepMatch(1)}
          >
            <AppText
              variant="caption"
              tone="textMuted"
              maxFontSizeMultiplier={maxFontScale.compact}
              style={styles.status}
            >
              {status}
            </AppText>
          </SearchField>
        </View>
        {(status === null || hasMatches) && (
          <>
            <IconButton
              icon="chevron-up"
              label="Previous match"
              tone="textPrimary"
              disabled={!hasMatches}
              onPress={() => stepMatch(-1)}
            />
            <IconButton
              icon="chevron-down"
              label="Next match"
              tone="textPrimary"
              disabled={!hasMatches}
              onPress={() => stepMatch(1)}
            />
          </>
        )}
        <Button isCompact variant="plain" label="Done" onPress={onDone} />
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.md,
    backgroundColor: color.surfaceRaised,
  },
  field: { flex: 1 },
  status: { paddingRight: space.md },
});
