import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { usePassage } from '@/hooks/use-passage';
import { useReadingPosition } from '@/hooks/use-reading-position';
import { useSegmentScroll } from '@/hooks/use-segment-scroll';
import type { TextSummary } from '@/lib/records';

import { AnalysisLoader } from '../insights/analysis-loader';
import { InsightsOverview } from '../insights/insights-overview';
import { BodyFallback } from '../navigation/body-fallback';
import { PassageReader } from '../passage/passage-reader';
import type { PassageTool } from '../passage/passage-tool-buttons';
import { TypeSizeSheet } from '../passage/type-size-sheet';
import { TextReadings } from '../readings/text-readings';
import { NameList } from '../threads/name-list';
import { ThreadSwitch, type Thread } from '../threads/thread-switch';
import { Timeline } from '../threads/timeline';
import { Screen } from '../ui/screen';
import { SegmentedControl } from '../ui/segmented-control';
import { FlaggedNotice } from './flagged-notice';
import { TextActionBar } from './text-action-bar';
import { TextHeader } from './text-header';

const SEGMENTS = ['Passage', 'Readings', 'Insights', 'Threads'] as const;
const ANALYSIS_PANES = {
  Insights: InsightsOverview,
  'Character Web': NameList,
  'Event Timeline': Timeline,
};

/** Only the visible pane is mounted; the others keep their position. */
export function TextDetail({ text }: { text: TextSummary }) {
  const passageState = usePassage(text.id);
  const readingPosition = useReadingPosition(text.id);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('Passage');
  const [thread, setThread] = useState<Thread>('Character Web');
  const [passageTool, setPassageTool] = useState<PassageTool | null>(null);
  const pane = segment === 'Threads' ? thread : segment;
  const { isScrolled, trackScroll, scrollProps } = useSegmentScroll(`${text.bodyRevision}:${pane}`);

  function showSegment(nextSegment: typeof segment, tool: typeof passageTool = null) {
    setSegment(nextSegment);
    setPassageTool(tool);
  }

  const bottomBar = (
    <TextActionBar
      text={text}
      hasBody={passageState.status !== 'unreadable'}
      onOpenTool={(tool) => showSegment('Passage', tool)}
    />
  );

  function renderPane() {
    if (pane === 'Readings') {
      return <TextReadings textId={text.id} {...scrollProps} />;
    }
    if (passageState.status !== 'ready') {
      return <BodyFallback textId={text.id} status={passageState.status} />;
    }
    if (pane === 'Passage') {
      return (
        <PassageReader
          // A selection or a find result is valid for one revision of the body only.
          key={text.bodyRevision}
          textId={text.id}
          passage={passageState.passage}
          bottomBar={bottomBar}
          isFindOpen={passageTool === 'find'}
          onFindClose={() => setPassageTool(null)}
          getInitialOffset={readingPosition.getOffset}
          onOffsetChange={(offset, event) => {
            readingPosition.setOffset(offset);
            trackScroll(event);
          }}
        />
      );
    }
    const AnalysisPane = ANALYSIS_PANES[pane];
    return (
      <AnalysisLoader key={text.bodyRevision} text={text} passage={passageState.passage}>
        {(analyzedText) => <AnalysisPane {...analyzedText} {...scrollProps} />}
      </AnalysisLoader>
    );
  }

  const isReaderShown = pane === 'Passage' && passageState.status === 'ready';
  return (
    <Screen>
      <TextHeader text={text} isCollapsed={isScrolled || passageTool === 'find'} />
      <View style={styles.controls}>
        <SegmentedControl options={SEGMENTS} selected={segment} onSelect={showSegment} />
        <FlaggedNotice key={text.bodyRevision} textId={text.id} />
      </View>
      {segment === 'Threads' && <ThreadSwitch selected={thread} onSelect={setThread} />}
      {renderPane()}
      {!isReaderShown && bottomBar}
      {passageTool === 'typeSize' && <TypeSizeSheet onClose={() => setPassageTool(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.margin },
});
