import { APOSTROPHE } from '../text/character-classes';
import { trimSpan } from '../text/scan';
import { findSpanIndex, type Span } from '../text/span';
import { countWords } from './count-words';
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

/**
 * Returns the span to show for a sentence with its occurrences. A sentence that is only the word
 * itself, as a speaker's name in a play is, comes with the next one of its paragraph.
 */
export function getContextSpan(
  { body, sentences }: Analysis,
  { sentence, spans }: SentenceOccurrences,
): Span {
  const next = sentences[sentence.index + 1];
  const isAlone = sentence.words === countWords(body.slice(spans[0]!.start, spans[0]!.end));
  return isAlone && next?.paragraphIndex === sentence.paragraphIndex
    ? { start: sentence.start, end: next.end }
    : sentence;
}
