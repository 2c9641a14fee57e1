import { MESSAGE } from '@/constants/messages';
import { space } from '@/constants/theme';
import { SILENCE_THRESHOLD, TENSION_THRESHOLD } from '@/lib/analysis/thresholds';
import type { Analysis } from '@/lib/analysis/types';
import { formatCount } from '@/lib/format/format-count';
import type { Span } from '@/lib/text/span';

import { ListScreen } from '../navigation/list-screen';
import { StatusMessage } from '../ui/status-message';
import type { AnalyzedText } from './analysis-loader';
import { SpanCard } from './span-card';

const LISTS = {
  tensions: {
    title: 'Tensions',
    noun: 'sentence',
    rule: `more than ${TENSION_THRESHOLD} words`,
    tone: 'tension',
    formatEmptyReason: ({ sentences }: Analysis) =>
      `The longest sentence has ${formatCount(
        sentences.reduce((max, { words }) => Math.max(max, words), 0),
        'word',
      )}.`,
  },
  silences: {
    title: 'Silences',
    noun: 'paragraph',
    rule: `fewer than ${SILENCE_THRESHOLD} words`,
    tone: 'silence',
    formatEmptyReason: ({ paragraphs }: Analysis) =>
      `The shortest paragraph has ${formatCount(
        paragraphs.reduce((min, { words }) => Math.min(min, words), Infinity),
        'word',
      )}.`,
  },
} as const;

/** The Insight List of Tensions or of Silences. */
export function LengthList({
  text,
  passage,
  analysis,
  kind,
}: AnalyzedText & { kind: keyof typeof LISTS }) {
  const { title, noun, rule, tone, formatEmptyReason } = LISTS[kind];
  const items: readonly (Span & { words: number })[] = analysis[kind];

  return (
    <ListScreen
      overline={text.title}
      title={title}
      subtitle={`${formatCount(items.length, noun)} of ${rule}`}
      items={items}
      gap={space.md}
      emptyState={
        <StatusMessage
          icon="bar-chart-2"
          title={MESSAGE.noneFound}
          description={formatEmptyReason(analysis)}
        />
      }
      renderItem={(item) => (
        <SpanCard
          text={text}
          passage={passage}
          span={item}
          detail={{ text: formatCount(item.words, 'word'), tone }}
        />
      )}
    />
  );
}
