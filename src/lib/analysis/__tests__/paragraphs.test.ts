import { describe, expect, it } from 'vitest';

import { analyzeText } from '../analyze-text';
import { splitLines } from '../lines';
import { splitParagraphs } from '../paragraphs';

describe('splitLines', () => {
  it('keeps blank lines and indentation', () => {
    expect(splitLines(' a\r\n\nb\n')).toEqual([
      { start: 0, end: 2 },
      { start: 4, end: 4 },
      { start: 5, end: 6 },
      { start: 7, end: 7 },
    ]);
  });

  it.each(['\r', '\v', '\f', '\u0085', '\u2029'])('splits at %j', (lineBreak) => {
    expect(splitLines(`a${lineBreak}b`)).toHaveLength(2);
  });
});

describe('paragraphs', () => {
  it.each([
    ['treats a line-end hyphen as punctuation', 'win-\ndow\n\nEnd.', [2, 1]],
    ['splits paragraphs at blank lines', 'One\ntwo.\n\n\n\nThree.', [2, 1]],
    [
      'splits paragraphs at single line breaks without blank lines',
      'One\nTwo too\nThree',
      [1, 2, 1],
    ],
    ['ignores blank lines around the body', '\n\nOne\nTwo too\n\n', [1, 2]],
    ['treats a whitespace-only line as blank', 'One\ntwo\n \t\nThree', [2, 1]],
    ['reads CRLF as one line break', 'One\r\ntwo.\r\n\r\nThree.', [2, 1]],
    ['reads U+2028 as a line break', 'One\u2028Two', [1, 1]],
    ['keeps a scene break as a silence', 'Gone.\n\n* * *\n\nBack.', [1, 0, 1]],
    ['finds none in a blank body', ' \n\t\n', []],
  ])('%s', (_name, body, expected) => {
    expect(analyzeText(body).paragraphs.map(({ words }) => words)).toEqual(expected);
  });

  it('gives the trimmed text and its offsets', () => {
    expect(analyzeText('One.\n\n  Two\n too. \n').paragraphs[1]).toEqual({
      index: 1,
      start: 8,
      end: 17,
      isVerse: false,
      text: 'Two\n too.',
      words: 2,
    });
  });
});

describe('splitParagraphs', () => {
  it.each([
    ['several lines without a blank line', 'One\nTwo\n\n', true],
    ['a single line', 'One\n', false],
    ['lines with a blank line', 'One\nTwo\n\nThree', false],
  ])('sets hasLineParagraphs for %s', (_name, body, expected) => {
    expect(splitParagraphs(body).hasLineParagraphs).toBe(expected);
  });

  it.each([
    ['capitalized lines', 'One\n“Two', true],
    ['a line without letters among capitalized lines', 'One\n* * *\nTwo', true],
    ['a lowercase line', 'One\ntwo', false],
    ['a single line', 'One', false],
  ])('sets isVerse for %s', (_name, paragraph, expected) => {
    expect(splitParagraphs(`${paragraph}\n\nEnd.`).paragraphs[0]?.isVerse).toBe(expected);
  });
});
