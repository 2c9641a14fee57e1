import { removeAccents } from '../analysis/normal-form';
import {
  APOSTROPHE,
  FORMAT,
  getClasses,
  HYPHEN,
  QUOTATION_MARK,
  WHITESPACE,
} from './character-classes';
import { createFolding } from './fold';

/** The one character that every quotation mark and apostrophe folds to. */
export const FOLDED_QUOTATION_MARK = "'";

/** Letters without a Unicode decomposition, as a reader types them on an English keyboard. */
const BASE_LETTERS: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd' };

function foldPunctuation(character: string): string {
  const classes = getClasses(character, 0);
  if (classes & FORMAT) return '';
  if (classes & WHITESPACE) return ' ';
  if (classes & (QUOTATION_MARK | APOSTROPHE)) return FOLDED_QUOTATION_MARK;
  if (classes & HYPHEN) return '-';
  return character === '—' ? '--' : character;
}

function foldTypography(cluster: string): string {
  return Array.from(cluster.normalize('NFKC'), foldPunctuation).join('');
}

function foldLetters(cluster: string): string {
  // Uppercasing first equates "ß" with "ss", and the two forms of sigma.
  const lowercase = foldTypography(cluster).toUpperCase().toLowerCase();
  const letters = removeAccents(lowercase).normalize('NFC');
  return BASE_LETTERS[letters] ?? letters;
}

/** Ignores line wraps, ligatures, format characters, and the styles of quotes, hyphens and dashes. */
export const QUOTE_FOLDING = createFolding(foldTypography);

/** Ignores letter case and accents too. */
export const SEARCH_FOLDING = createFolding(foldLetters);
