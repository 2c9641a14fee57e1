import type { Span } from '../text/span';
import { findEchoes } from './echoes';
import { findNames } from './names';
import { type ParagraphRange, splitParagraphs } from './paragraphs';
import { findSentences } from './sentences';
import { collectSpellings } from './spellings';
import { isSilence, isTension } from './thresholds';
import type { Analysis, Paragraph, Sentence } from './types';
import { findWords } from './words';

/** Numbers the paragraphs and their sentences, and counts the `words` of each in one pass. */
function measureParagraphs(
  body: string,
  ranges: readonly ParagraphRange[],
  words: readonly Span[],
) {
  const sentences: Sentence[] = [];
  let wordIndex = 0;
  const paragraphs = ranges.map((range, paragraphIndex): Paragraph => {
    const paragraphWordIndex = wordIndex;
    for (const { start, end } of findSentences(body, range)) {
      const sentenceWordIndex = wordIndex;
      while (wordIndex < words.length && words[wordIndex]!.start < end) wordIndex++;
      sentences.push({
        index: sentences.length,
        paragraphIndex,
        start,
        end,
        text: body.slice(start, end),
        words: wordIndex - sentenceWordIndex,
      });
    }
    return {
      index: paragraphIndex,
      start: range.start,
      end: range.end,
      isVerse: range.isVerse,
      text: body.slice(range.start, range.end),
      words: wordIndex - paragraphWordIndex,
    };
  });
  return { paragraphs, sentences };
}

/** Computes every count of Insights and Threads, by the rules in docs/counting-rules.md. */
export function analyzeText(body: string): Analysis {
  const words = findWords(body);
  const { paragraphs: ranges, hasLineParagraphs } = splitParagraphs(body);
  const { paragraphs, sentences } = measureParagraphs(body, ranges, words);
  const spellings = collectSpellings(body, words);
  return {
    body,
    wordCount: words.length,
    paragraphs,
    hasLineParagraphs,
    sentences,
    tensions: sentences.filter((sentence) => isTension(sentence.words)),
    silences: paragraphs.filter((paragraph) => isSilence(paragraph.words)),
    echoes: findEchoes(spellings),
    names: findNames({ body, words, paragraphs, sentences }, spellings),
  };
}
