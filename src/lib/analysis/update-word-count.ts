import { HYPHEN, WORD_CHARACTER } from '../text/character-classes';
import { skipBackward, skipForward } from '../text/scan';
import { countWords } from './count-words';

const WORD_PART = WORD_CHARACTER | HYPHEN;

/**
 * Returns the length of the common run, at most `maxLength`, by bisection. Hermes compares two
 * slices natively, which is far faster than a loop over their characters.
 */
function findCommonLength(maxLength: number, isEqual: (from: number, to: number) => boolean) {
  let low = 0;
  let high = maxLength;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isEqual(low, middle)) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/**
 * Returns `countWords(nextText)`, recounting only the words around the changed region.
 * `previousCount` must equal `countWords(previousText)`.
 */
export function updateWordCount(
  previousText: string,
  previousCount: number,
  nextText: string,
): number {
  const previousLength = previousText.length;
  const nextLength = nextText.length;
  const minLength = Math.min(previousLength, nextLength);
  const prefixLength = findCommonLength(
    minLength,
    (from, to) => previousText.slice(from, to) === nextText.slice(from, to),
  );
  const suffixLength = findCommonLength(
    minLength - prefixLength,
    (from, to) =>
      previousText.slice(previousLength - to, previousLength - from) ===
      nextText.slice(nextLength - to, nextLength - from),
  );

  // One code unit more on each side, since the change may split a surrogate pair.
  const changeStart = Math.max(prefixLength - 1, 0);
  const changeEnd = Math.min(nextLength - suffixLength + 1, nextLength);
  const start = skipBackward(nextText, 0, changeStart, WORD_PART);
  const nextEnd = skipForward(nextText, changeEnd, nextLength, WORD_PART);
  const previousEnd = nextEnd + previousLength - nextLength;
  return (
    previousCount -
    countWords(previousText.slice(start, previousEnd)) +
    countWords(nextText.slice(start, nextEnd))
  );
}
