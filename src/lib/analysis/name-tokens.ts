import { hasClass, UPPERCASE } from '../text/character-classes';
import { hasLetterCount } from './normal-form';
import { ABBREVIATED_TITLES, isFunctionWord } from './word-lists';

/** A capitalized word as it appears in a name. */
export interface NameToken {
  /** Without a possessive ending. */
  readonly text: string;
  readonly lowercaseText: string;
  readonly isPossessive: boolean;
  /** True for "M", which belongs to a name only as the title "M.". */
  readonly isTitleOnly: boolean;
}

const MIN_LETTERS = 2;

/**
 * Returns null for a word that is never part of a name. `form` is a normal form without apostrophes
 * at its ends.
 */
export function getNameToken(form: string): NameToken | null {
  if (!hasClass(form, 0, UPPERCASE)) return null;
  const isPossessive = form.endsWith("'s") || form.endsWith("'S");
  const text = isPossessive ? form.slice(0, -2) : form;
  const lowercaseText = text.toLowerCase();
  const isTitleOnly = !hasLetterCount(text, MIN_LETTERS) || isFunctionWord(lowercaseText);
  if (isTitleOnly && !ABBREVIATED_TITLES.has(lowercaseText)) return null;
  return { text, lowercaseText, isPossessive, isTitleOnly };
}
