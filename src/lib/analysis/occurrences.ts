import { APOSTROPHE } from '../text/character-classes';
import { trimSpan } from '../text/scan';
import { findSpanIndex, type Span } from '../text/span';
import { groupBy } from './group-by';
import type { Analysis, Echo, Sentence } from './types';

interface SentenceOccurrences {
  readonly sentence: Sentence;
  readonly spans: Span[];
}

/** Returns the occurrences of `echo` in text order, without adjoining single quotation marks. */
export function getEchoSpans({ body }: Analysis, echo: Echo): Span[] {
  return echo.spellings
    .flatMap(({ starts, length }) => starts.map((start) => ({ start, end: start + length })))
    .map((span) => trimSpan(body, span, APOSTROPHE))
    .sort((left, right) => left.start - right.start);
}

/** Groups ordered `spans` by the sentence in which each starts. Offsets stay those of the body. */
export function groupBySentence(
  { sentences }: Analysis,
  spans: readonly Span[],
): SentenceOccurrences[] {
  const groups = groupBy(spans, ({ start }) => findSpanIndex(sentences, start));
  return Array.from(groups, ([index, group]) => ({ sentence: sentences[index]!, spans: group }));
}
