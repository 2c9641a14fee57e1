import { StyleSheet, View } from 'react-native';

import { maxFontScale, size, space } from '@/constants/theme';
import { getEchoSpans } from '@/lib/analysis/occurrences';
import {
  isSilence,
  isTension,
  SILENCE_THRESHOLD,
  TENSION_THRESHOLD,
} from '@/lib/analysis/thresholds';
import { buildLengthBars } from '@/lib/charts/length-bars';
import { formatCount } from '@/lib/format/format-count';

import { BarChart } from '../charts/bar-chart';
import { DispersionPlot } from '../charts/dispersion-plot';
import { openInsightList } from '../navigation/routes';
import { AppText } from '../ui/app-text';
import { VirtualList, type ListScrollProps } from '../ui/virtual-list';
import type { AnalyzedText } from './analysis-loader';
import { InsightCard } from './insight-card';
import { LayoutNotices } from './layout-notices';

const MAX_BAR_COUNT = 72;
/** Keeps a silence short in its chart, also when the text has no long paragraph. */
const MIN_SILENCE_CHART_LENGTH = 3 * SILENCE_THRESHOLD;
const TOP_ECHO_COUNT = 3;
const CARDS = [TensionsCard, EchoesCard, SilencesCard];

/** The Insights segment of Text Detail. */
export function InsightsOverview({
  text,
  passage,
  analysis,
  ...scrollProps
}: AnalyzedText & ListScrollProps) {
  return (
    <VirtualList
      gap={space.md}
      data={CARDS}
      ListHeaderComponent={<LayoutNotices textId={text.id} analysis={analysis} />}
      renderItem={({ item: Card }) => <Card text={text} passage={passage} analysis={analysis} />}
      {...scrollProps}
    />
  );
}

function TensionsCard({ text, analysis: { sentences, tensions } }: AnalyzedText) {
  const lengths = sentences.map(({ words }) => words);
  return (
    <InsightCard
      title="Tensions"
      rule={`Sentences of more than ${TENSION_THRESHOLD} words`}
      count={tensions.length}
      tone="tension"
      chartSummary={`Chart of the lengths of ${formatCount(lengths.length, 'sentence')}`}
      onPress={() => openInsightList(text.id, 'tensions')}
    >
      <BarChart
        tone="tension"
        bars={buildLengthBars(lengths, MAX_BAR_COUNT, isTension, 'longest')}
      />
    </InsightCard>
  );
}

function EchoesCard({ text, analysis }: AnalyzedText) {
  const topEchoes = analysis.echoes.slice(0, TOP_ECHO_COUNT);
  return (
    <InsightCard
      title="Echoes"
      rule="Words of five or more letters, used three or more times"
      count={analysis.echoes.length}
      tone="echo"
      chartSummary={`Most frequent: ${topEchoes.map(({ word }) => word).join(', ')}`}
      onPress={() => openInsightList(text.id, 'echoes')}
    >
      <View style={styles.echoes}>
        {topEchoes.map((echo) => (
          <View key={echo.word} style={styles.echo}>
            <AppText
              variant="caption"
              tone="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale.compact}
              style={styles.word}
            >
              {echo.word}
            </AppText>
            <View style={styles.plot}>
              <DispersionPlot
                spans={getEchoSpans(analysis, echo)}
                textLength={analysis.body.length}
              />
            </View>
          </View>
        ))}
      </View>
    </InsightCard>
  );
}

function SilencesCard({ text, analysis: { paragraphs, silences } }: AnalyzedText) {
  const lengths = paragraphs.map(({ words }) => words);
  return (
    <InsightCard
      title="Silences"
      rule={`Paragraphs of fewer than ${SILENCE_THRESHOLD} words`}
      count={silences.length}
      tone="silence"
      chartSummary={`Chart of the lengths of ${formatCount(lengths.length, 'paragraph')}`}
      onPress={() => openInsightList(text.id, 'silences')}
    >
      <BarChart
        tone="silence"
        bars={buildLengthBars(
          lengths,
          MAX_BAR_COUNT,
          isSilence,
          'shortest',
          MIN_SILENCE_CHART_LENGTH,
        )}
      />
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  echoes: { gap: space.xs },
  echo: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  word: { width: size.figureColumn + space.sm },
  plot: { flex: 1 },
});
