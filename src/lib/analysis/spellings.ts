import type { Span } from '../text/span';
import { groupBy } from './group-by';
import { normalizeWord, trimApostrophes } from './normal-form';
import type { Spelling } from './types';

/** Groups `words` by their exact characters, so that each spelling is normalized only once. */
export function collectSpellings(body: string, words: readonly Span[]): Spelling[] {
  const groups = groupBy(words, ({ start, end }) => body.slice(start, end));
  return Array.from(groups, ([word, spans]) => ({
    form: trimApostrophes(normalizeWord(word)),
    spans,
  }));
}
