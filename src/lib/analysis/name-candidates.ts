import {
  ALPHANUMERIC,
  APOSTROPHE,
  FORMAT,
  hasClass,
  LINE_BREAK,
  QUOTATION_MARK,
  WHITESPACE,
} from '../text/character-classes';
import { findClass, findLastClass, skipBackward, skipForward, trimSpan } from '../text/scan';
import type { Span } from '../text/span';
import type { CapitalizedWord } from './spellings';
import { isTitlePeriod } from './titles';
import type { Paragraph, Sentence } from './types';
import { ABBREVIATED_TITLES } from './word-lists';

export interface TextStructure {
  readonly body: string;
  readonly paragraphs: readonly Paragraph[];
  readonly sentences: readonly Sentence[];
}

/**
 * One word that may be part of a name. Its span has a title's period, but neither apostrophes at
 * its ends nor a possessive ending.
 */
export interface Candidate extends Span {
  readonly spelling: string;
  /** Lowercased, without a title's period. */
  readonly key: string;
  readonly isTitle: boolean;
  /** True where grammar alone explains the capital letter. */
  readonly isAtStartPosition: boolean;
}

function isAtStartPosition(structure: TextStructure, sentence: Sentence, word: Span): boolean {
  const { body, paragraphs } = structure;
  const previousEnd = findLastClass(body, sentence.start, word.start, ALPHANUMERIC) + 1;
  const isFirstWord = previousEnd === 0;
  if (isFirstWord) return true;

  const { isVerse } = paragraphs[sentence.paragraphIndex]!;
  if (isVerse && findClass(body, previousEnd, word.start, LINE_BREAK) !== -1) return true;

  if (hasClass(body, skipForward(body, word.start, word.end, FORMAT), APOSTROPHE)) return true;

  const gapStart = skipBackward(body, previousEnd, word.start, WHITESPACE);
  if (gapStart < word.start) return body[gapStart - 1] === ':';
  return hasClass(body, word.start - 1, QUOTATION_MARK) || body[word.start - 1] === '[';
}

function getTokenSpan(body: string, word: CapitalizedWord): Span {
  const { start, end } = trimSpan(body, word, APOSTROPHE | FORMAT);
  if (!word.token.isPossessive) return { start, end };
  return { start, end: skipBackward(body, start, end - 1, APOSTROPHE | FORMAT) };
}

/** Returns the abbreviated titles, and the `words` that can be a name by themselves. */
export function findCandidates(
  structure: TextStructure,
  words: readonly CapitalizedWord[],
): Candidate[] {
  const { body, paragraphs, sentences } = structure;
  const candidates: Candidate[] = [];
  let sentenceIndex = 0;
  for (const word of words) {
    while (sentences[sentenceIndex]!.end <= word.start) sentenceIndex++;
    const sentence = sentences[sentenceIndex]!;
    const { token } = word;
    // The lookup saves `isTitlePeriod` from reading the word again.
    const isTitle =
      ABBREVIATED_TITLES.has(token.lowercaseText) &&
      isTitlePeriod(body, paragraphs[sentence.paragraphIndex]!, word.end);
    if (token.isTitleOnly && !isTitle) continue;

    const { start, end } = getTokenSpan(body, word);
    candidates.push({
      start,
      end: isTitle ? word.end + 1 : end,
      spelling: isTitle ? `${token.text}.` : token.text,
      key: token.lowercaseText,
      isTitle,
      isAtStartPosition: isAtStartPosition(structure, sentence, word),
    });
  }
  return candidates;
}
