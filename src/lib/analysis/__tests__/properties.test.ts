import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { analyzeText } from '../analyze-text';
import { countWords } from '../count-words';
import { getEchoSpans } from '../occurrences';
import { updateWordCount } from '../update-word-count';

const PARAMETERS = { seed: 1813, numRuns: 2_000 };

/** The fragments that the rules treat specially, which random code points would rarely hit. */
const fragment = fc.constantFrom(
  ...[
    'Anna',
    'ANNA',
    'Éloïse',
    'Mr.',
    'M.',
    'The',
    'éclair',
    'ﬂower',
    '한국어입니다',
    '𐐔',
    '7',
    "'s",
  ],
  ...[' ', ' ', ' ', '\u00a0', '\n', '\n', '\n\n', '\u2028', '\u00ad', '\u0301', '🌙'],
  ...['.', '. ', '!', '…', ':', '-', "'", '’', '“', '”', '»', '[', ')'],
);
const codePoint = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
const irregularUnit = fc.constantFrom('\ud801', '\udc14', '\r');

function createTextArbitrary(...units: fc.Arbitrary<string>[]): fc.Arbitrary<string> {
  const unit = fc.oneof({ arbitrary: fragment, weight: 8 }, ...units);
  return fc.string({ unit, maxLength: 80, size: 'max' });
}

const anyText = createTextArbitrary(codePoint, irregularUnit);
const wellFormedText = createTextArbitrary(codePoint);

function sumWords(items: readonly { words: number }[]): number {
  return items.reduce((sum, { words }) => sum + words, 0);
}

function getCounts(body: string) {
  const { paragraphs, sentences, echoes, names } = analyzeText(body);
  return {
    paragraphWords: paragraphs.map(({ words }) => words),
    sentenceWords: sentences.map(({ words }) => words),
    echoes: echoes.map(({ word, count }) => [word, count]),
    names: names.map(({ name, count }) => [name, count]),
  };
}

function assertForAll(text: fc.Arbitrary<string>, assertBody: (body: string) => void): void {
  fc.assert(fc.property(text, assertBody), PARAMETERS);
}

describe('for any text', () => {
  it('does not throw', () => {
    assertForAll(fc.oneof(anyText, fc.string({ unit: 'binary', size: 'medium' })), (body) => {
      expect(() => analyzeText(body)).not.toThrow();
    });
  });

  it('sums the words of the paragraphs to countWords', () => {
    assertForAll(anyText, (body) => {
      expect(sumWords(analyzeText(body).paragraphs)).toBe(countWords(body));
    });
  });

  it('sums the words of the sentences to countWords', () => {
    assertForAll(anyText, (body) => {
      expect(sumWords(analyzeText(body).sentences)).toBe(countWords(body));
    });
  });

  it('puts every character but whitespace in exactly one sentence', () => {
    const removeWhitespace = (text: string) => text.replace(/\p{White_Space}/gu, '');
    assertForAll(anyText, (body) => {
      const texts = analyzeText(body).sentences.map(({ text }) => text);
      expect(removeWhitespace(texts.join(''))).toBe(removeWhitespace(body));
    });
  });

  it('has a span for each counted occurrence of an echo', () => {
    assertForAll(anyText, (text) => {
      const analysis = analyzeText(`${text} ${text} ${text}`);
      const spanCounts = analysis.echoes.map((echo) => getEchoSpans(analysis, echo).length);
      expect(spanCounts).toEqual(analysis.echoes.map(({ count }) => count));
    });
  });

  it('gives the same counts with CRLF line breaks', () => {
    assertForAll(wellFormedText, (body) => {
      expect(getCounts(body.replace(/\r?\n/g, '\r\n'))).toEqual(getCounts(body));
    });
  });

  it('gives the same counts in NFD', () => {
    assertForAll(wellFormedText, (body) => {
      expect(getCounts(body.normalize('NFD'))).toEqual(getCounts(body));
    });
  });

  it('updates the word count to a full recount after any edit', () => {
    const insertion = fc.oneof(fragment, irregularUnit, anyText, fc.constant(''));
    const property = fc.property(
      anyText,
      fc.nat(),
      fc.nat(5),
      insertion,
      (text, seed, deleteCount, insertedText) => {
        const start = seed % (text.length + 1);
        const nextText = text.slice(0, start) + insertedText + text.slice(start + deleteCount);
        expect(updateWordCount(text, countWords(text), nextText)).toBe(countWords(nextText));
      },
    );
    fc.assert(property, PARAMETERS);
  });
});
