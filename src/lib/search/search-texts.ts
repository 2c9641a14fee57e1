import type { TextSummary } from '../records';
import { foldQuery } from '../text/fold';
import { SEARCH_FOLDING } from '../text/foldings';
import type { Span } from '../text/span';
import { createPassageIndex, findInPassage } from './find-in-passage';

export interface TextIndex {
  readonly texts: readonly TextSummary[];
  /** The folded title and author of each text. */
  readonly keys: readonly string[];
}

function splitTerms(query: string): string[] {
  const foldedQuery = foldQuery(query, SEARCH_FOLDING);
  return foldedQuery === '' ? [] : foldedQuery.split(' ');
}

export function createTextIndex(texts: readonly TextSummary[]): TextIndex {
  const keys = texts.map(({ title, author }) => foldQuery(`${title} ${author}`, SEARCH_FOLDING));
  return { texts, keys };
}

/** Returns, in their order, the texts whose title or author holds every term of `query`. */
export function searchTexts({ texts, keys }: TextIndex, query: string): readonly TextSummary[] {
  const terms = splitTerms(query);
  if (terms.length === 0) return texts;
  const matches: TextSummary[] = [];
  for (let index = 0; index < keys.length; index++) {
    const key = keys[index]!;
    let termCount = 0;
    while (termCount < terms.length && key.includes(terms[termCount]!)) termCount++;
    if (termCount === terms.length) matches.push(texts[index]!);
  }
  return matches;
}

/** Returns the ordered, non-overlapping spans of `value` that match a term of `query`. */
export function findQuerySpans(value: string, query: string): Span[] {
  const index = createPassageIndex(value);
  const matches = splitTerms(query)
    .flatMap((term) => findInPassage(index, term))
    .sort((left, right) => left.start - right.start);

  const spans: { start: number; end: number }[] = [];
  for (const { start, end } of matches) {
    const previous = spans[spans.length - 1];
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      spans.push({ start, end });
    }
  }
  return spans;
}
