import {
  APOSTROPHE,
  FORMAT,
  hasClass,
  LINE_BREAK,
  QUOTATION_MARK,
  UPPERCASE,
  WHITESPACE,
} from '../text/character-classes';
import { findClass, skipBackward, skipForward, trimSpan } from '../text/scan';
import { findSpanIndex, type Span } from '../text/span';
import { hasLetterCount } from './normal-form';
import { isTitlePeriod } from './titles';
import type { Paragraph, Sentence, Spelling } from './types';
import { ABBREVIATED_TITLES, isFunctionWord } from './word-lists';

export interface TextStructure {
  readonly body: string;
  readonly words: readonly Span[];
  readonly paragraphs: readonly Paragraph[];
  readonly sentences: readonly Sentence[];
}

/**
 * One word that may be part of a name. Its span has a title's period, but neither apostrophes at
 * its ends nor a possessive ending.
 */
export interface Candidate extends Span {
  readonly token: string;
  readonly isTitle: boolean;
  /** True where grammar alone explains the capital letter. */
  readonly isAtStartPosition: boolean;
}

const MIN_LETTERS = 2;
const POSSESSIVE_ENDING = /'[sS]$/;

function isAtStartPosition(structure: TextStructure, sentence: Sentence, word: Span): boolean {
  const { body, words, paragraphs } = structure;
  const previousEnd = words[findSpanIndex(words, word.start) - 1]?.end ?? 0;
  if (previousEnd <= sentence.start) return true;

  const { isVerse } = paragraphs[sentence.paragraphIndex]!;
  if (isVerse && findClass(body, previousEnd, word.start, LINE_BREAK) !== -1) return true;

  if (hasClass(body, skipForward(body, word.start, word.end, FORMAT), APOSTROPHE)) return true;

  const gapStart = skipBackward(body, previousEnd, word.start, WHITESPACE);
  if (gapStart < word.start) return body[gapStart - 1] === ':';
  return hasClass(body, word.start - 1, QUOTATION_MARK) || body[word.start - 1] === '[';
}

function getTokenSpan(body: string, word: Span, isPossessive: boolean): Span {
  const { start, end } = trimSpan(body, word, APOSTROPHE | FORMAT);
  if (!isPossessive) return { start, end };
  return { start, end: skipBackward(body, start, end - 1, APOSTROPHE | FORMAT) };
}

function findSpellingCandidates(structure: TextStructure, { form, spans }: Spelling): Candidate[] {
  const { body, paragraphs, sentences } = structure;
  const token = form.replace(POSSESSIVE_ENDING, '');
  const lowercaseToken = token.toLowerCase();
  const isNameToken = hasLetterCount(token, MIN_LETTERS) && !isFunctionWord(lowercaseToken);
  const canBeTitle = ABBREVIATED_TITLES.has(lowercaseToken);
  if (!isNameToken && !canBeTitle) return [];

  const candidates: Candidate[] = [];
  for (const word of spans) {
    const sentence = sentences[findSpanIndex(sentences, word.start)]!;
    const isTitle =
      canBeTitle && isTitlePeriod(body, paragraphs[sentence.paragraphIndex]!, word.end);
    if (!isTitle && !isNameToken) continue;
    const { start, end } = getTokenSpan(body, word, token !== form);
    candidates.push({
      start,
      end: isTitle ? word.end + 1 : end,
      token: isTitle ? `${token}.` : token,
      isTitle,
      isAtStartPosition: isAtStartPosition(structure, sentence, word),
    });
  }
  return candidates;
}

/** Returns the abbreviated titles and the capitalized words that are not function words, in order. */
export function findCandidates(
  structure: TextStructure,
  spellings: readonly Spelling[],
): Candidate[] {
  return spellings
    .filter(({ form }) => hasClass(form, 0, UPPERCASE))
    .flatMap((spelling) => findSpellingCandidates(structure, spelling))
    .sort((left, right) => left.start - right.start);
}
