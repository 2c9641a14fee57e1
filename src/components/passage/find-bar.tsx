import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, maxFontScale, size, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import type { PassageFind } from '@/hooks/use-passage-find';
import { formatNumber } from '@/lib/format/format-count';

import { AppText } from '../ui/app-text';
import { Button } from '../ui/button';
import { FontScaleLimit } from '../ui/font-scale-limit';
import { IconButton } from '../ui/icon-button';
import { SearchField } from '../ui/search-field';
import { surfaces } from '../ui/surfaces';

export function FindBar({ find, onDone }: { find: PassageFind; onDone: () => void }) {
  const insets = useSafeAreaInsets();
  const { isNarrow } = useCompactLayout();
  const { query, matches, activeIndex, setQuery, stepMatch } = find;
  const hasMatches = matches.length > 0;
  const position = hasMatches
    ? `${formatNumber(activeIndex + 1)} of ${formatNumber(matches.length)}`
    : 'No matches';
  const status = query.trim() === '' ? null : position;
  // A narrow field has no room for "No matches", which takes the width of the arrows instead.
  const isStatusOutside = isNarrow && status !== null && !hasMatches;
  useAnnouncement(status);

  // A query from an earlier Find continues from where the reader is now.
  const resumeQuery = useEffectEvent(() => query !== '' && setQuery(query));
  useEffect(() => void resumeQuery(), []);

  // On iOS, `autoFocus` would not select that query. On Android, `focus` could come too early.
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (Platform.OS === 'ios') {
      inputRef.current?.focus();
    }
  }, []);

  return (
    <FontScaleLimit value={maxFontScale.compact}>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.dock}>
        <View style={[surfaces.divided, styles.bar, { paddingBottom: insets.bottom + space.sm }]}>
          <View style={styles.field}>
            <SearchField
              ref={inputRef}
              autoFocus={Platform.OS !== 'ios'}
              selectTextOnFocus
              hasIcon={!isNarrow}
              isRaised
              label="Find in passage"
              placeholder="Find"
              submitBehavior="submit"
              value={query}
              onChangeText={setQuery}
              onSubmitEditing={() => stepMatch(1)}
            >
              <AppText variant="caption" tone="textMuted" style={styles.status}>
                {!isStatusOutside && status}
              </AppText>
            </SearchField>
          </View>
          {isStatusOutside ? (
            <AppText
              variant="caption"
              tone="textMuted"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.outerStatus}
            >
              {status}
            </AppText>
          ) : (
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
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.md,
    backgroundColor: color.surface,
  },
  field: { flex: 1 },
  outerStatus: { width: 2 * size.touchTarget, textAlign: 'center' },
  status: { paddingRight: space.md },
});
