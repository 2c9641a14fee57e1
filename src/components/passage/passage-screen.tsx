import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { Span } from '@/lib/text/span';

import { ActionBar } from '../bar/action-bar';
import { BarButton } from '../bar/bar-button';
import type { LoadedText } from '../navigation/text-loader';
import { AppText } from '../ui/app-text';
import { Screen } from '../ui/screen';
import { PassageReader } from './passage-reader';
import { TypeSizeSheet } from './type-size-sheet';

interface PassageScreenProps extends LoadedText {
  target: Span | null;
  isTargetSelected: boolean;
}

/** "Show in passage". It leaves the position where the reader stopped reading unchanged. */
export function PassageScreen({ text, passage, target, isTargetSelected }: PassageScreenProps) {
  const [isFindOpen, setIsFindOpen] = useState(false);
  const [isSizeOpen, setIsSizeOpen] = useState(false);

  return (
    <Screen>
      <AppText role="heading" variant="titleCompact" numberOfLines={1} style={styles.title}>
        {text.title}
      </AppText>
      <PassageReader
        key={text.bodyRevision}
        textId={text.id}
        passage={passage}
        target={target}
        isTargetSelected={isTargetSelected}
        isFindOpen={isFindOpen}
        onFindClose={() => setIsFindOpen(false)}
        bottomBar={
          <ActionBar>
            <BarButton icon="search" label="Find" onPress={() => setIsFindOpen(true)} />
            <BarButton
              icon="type"
              label="Type size"
              caption="Size"
              onPress={() => setIsSizeOpen(true)}
            />
          </ActionBar>
        }
      />
      {isSizeOpen && <TypeSizeSheet onClose={() => setIsSizeOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.md, paddingHorizontal: space.margin, textAlign: 'center' },
});
