import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { Span } from '@/lib/text/span';

import { ActionBar } from '../bar/action-bar';
import type { LoadedText } from '../navigation/text-loader';
import { CompactTitle } from '../ui/compact-title';
import { Screen } from '../ui/screen';
import { PassageReader } from './passage-reader';
import { PassageToolButtons, type PassageTool } from './passage-tool-buttons';
import { TypeSizeSheet } from './type-size-sheet';

interface PassageScreenProps extends LoadedText {
  target: Span | null;
  isTargetSelected: boolean;
}

/** "Show in passage". It leaves the position where the reader stopped reading unchanged. */
export function PassageScreen({ text, passage, target, isTargetSelected }: PassageScreenProps) {
  const [tool, setTool] = useState<PassageTool | null>(null);
  // The target's offsets mean nothing after an edit from a screen above this one.
  const [targetRevision] = useState(text.bodyRevision);

  return (
    <Screen>
      <CompactTitle style={styles.title}>{text.title}</CompactTitle>
      <PassageReader
        key={text.bodyRevision}
        textId={text.id}
        passage={passage}
        target={text.bodyRevision === targetRevision ? target : null}
        isTargetSelected={isTargetSelected}
        isFindOpen={tool === 'find'}
        onFindClose={() => setTool(null)}
        bottomBar={
          <ActionBar>
            <PassageToolButtons onOpenTool={setTool} />
          </ActionBar>
        }
      />
      {tool === 'typeSize' && <TypeSizeSheet onClose={() => setTool(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.md, paddingHorizontal: space.margin },
});
