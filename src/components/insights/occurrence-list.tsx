import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { getContextSpan, getEchoSpans, groupBySentence } from '@/lib/analysis/occurrences';
import type { Analysis } from '@/lib/analysis/types';
import { formatCount, formatNumber } from '@/lib/format/format-count';
import { formatLocation } from '@/lib/format/format-location';
import type { Span } from '@/lib/text/span';

import { DispersionPlot } from '../charts/dispersion-plot';
import { ListScreen } from '../navigation/list-screen';
import { NotFound } from '../navigation/not-found';
import { AppText } from '../ui/app-text';
import type { AnalyzedText } from './analysis-loader';
import { SpanCard } from './span-card';

interface OccurrenceListProps extends AnalyzedText {
  kind: 'echo' | 'name';
  /** An index into the analysis's echoes or names. */
  index: number;
}

function getSubject(analysis: Analysis, kind: 'echo' | 'name', index: number) {
  if (kind === 'name') {
    const name = analysis.names[index];
    return name && { label: name.name, spans: name.mentions };
  }
  const echo = analysis.echoes[index];
  return echo && { label: echo.word, spans: getEchoSpans(analysis, echo) };
}

/** Every sentence that holds an echo or a name, under its dispersion plot. */
export function OccurrenceList({ text, passage, analysis, kind, index }: OccurrenceListProps) {
  const subject = getSubject(analysis, kind, index);
  if (!subject) {
    return <NotFound subject="page" />;
  }

  const { label, spans } = subject;
  const tone = kind === 'echo' ? 'echo' : 'accent';
  const formatSpan = (span: Span) => formatLocation(passage, span);
  const plotSummary = `${formatCount(spans.length, 'occurrence')}, from ${formatSpan(spans[0]!)} to ${formatSpan(spans[spans.length - 1]!)}`;

  return (
    <ListScreen
      overline={text.title}
      title={label}
      titleSuffix={
        <AppText variant="titleDialog" tone={tone}>{` ×${formatNumber(spans.length)}`}</AppText>
      }
      header={
        <View accessible role="img" aria-label={plotSummary} style={styles.plot}>
          <DispersionPlot isLarge tone={tone} spans={spans} textLength={passage.body.length} />
          <View style={styles.axis}>
            <AppText variant="caption" tone="textMuted">
              Start
            </AppText>
            <AppText variant="caption" tone="textMuted">
              End
            </AppText>
          </View>
        </View>
      }
      items={groupBySentence(analysis, spans)}
      gap={space.md}
      renderItem={(item) => (
        <SpanCard
          text={text}
          passage={passage}
          span={getContextSpan(analysis, item)}
          highlights={item.spans}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  plot: { gap: space.xs, marginBottom: space.md },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
