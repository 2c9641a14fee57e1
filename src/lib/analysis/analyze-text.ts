import { findEchoes } from './echoes';
import { findNames } from './names';
import { splitParagraphs } from './paragraphs';
import { findSentences } from './sentences';
import { createSpellingCollector } from './spellings';
import { isSilence, isTension } from './thresholds';
import type { Analysis, Paragraph, Sentence } from './types';
import { scanWords } from './words';

/** Computes every count of Insights and Threads, by the rules in docs/counting-rules.md. */
export function analyzeText(body: string): Analysis {
  const { paragraphs: ranges, hasLineParagraphs } = splitParagraphs(body);
  const { addWord, groupSpellings, capitalizedWords } = createSpellingCollector(body);
  const sentences: Sentence[] = [];

  const paragraphs = ranges.map((range, paragraphIndex): Paragraph => {
    let paragraphWordCount = 0;
    for (const span of findSentences(body, range)) {
      const { start, end } = span;
      const words = scanWords(body, span, addWord);
      const text = body.slice(start, end);
      sentences.push({ index: sentences.length, paragraphIndex, start, end, text, words });
      paragraphWordCount += words;
    }
    const { start, end, isVerse } = range;
    const text = body.slice(start, end);
    return { index: paragraphIndex, start, end, isVerse, text, words: paragraphWordCount };
  });

  return {
    body,
    wordCount: paragraphs.reduce((sum, { words }) => sum + words, 0),
    paragraphs,
    hasLineParagraphs,
    sentences,
    tensions: sentences.filter(({ words }) => isTension(words)),
    silences: paragraphs.filter(({ words }) => isSilence(words)),
    echoes: findEchoes(groupSpellings()),
    names: findNames({ body, paragraphs, sentences }, capitalizedWords),
  };
}
