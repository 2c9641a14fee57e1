import {
  APOSTROPHE,
  hasClass,
  HYPHEN,
  LETTER,
  UPPERCASE,
  WHITESPACE,
  WORD_CHARACTER,
} from '../text/character-classes';
import { skipBackward, skipForward } from '../text/scan';
import type { Span } from '../text/span';
import { normalizeWord } from './normal-form';
import { ABBREVIATED_TITLES } from './word-lists';
import { findWords } from './words';

/** Returns whether `index` holds the period of an abbreviated title that a word follows. */
export function isTitlePeriod(body: string, paragraph: Span, index: number): boolean {
  if (body[index] !== '.') return false;
  const nextStart = skipForward(body, index + 1, paragraph.end, WHITESPACE);
  if (nextStart === index + 1 || nextStart >= paragraph.end) return false;
  if (!hasClass(body, nextStart, LETTER)) return false;

  const start = skipBackward(body, paragraph.start, index, WORD_CHARACTER | HYPHEN);
  const word = findWords(body, { start, end: index }).pop();
  if (word?.end !== index || body[word.start - 1] === '.') return false;

  const normalForm = normalizeWord(body.slice(word.start, word.end));
  const title = normalForm.slice(skipForward(normalForm, 0, normalForm.length, APOSTROPHE));
  return hasClass(title, 0, UPPERCASE) && ABBREVIATED_TITLES.has(title.toLowerCase());
}
