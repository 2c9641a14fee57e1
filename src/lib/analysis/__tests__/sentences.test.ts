import { describe, expect, it } from 'vitest';

import { analyzeText } from '../analyze-text';

describe('sentences', () => {
  it.each([
    ['counts an unspaced run as one word', '雨停了。她走了。', [2]],
    ['reads CRLF as one line break', 'One\r\ntwo.\r\n\r\nThree.', [2, 1]],
    [
      'keeps closing quotes and brackets with the sentence',
      '“Go home.” (She left.) It rained',
      [2, 2, 2],
    ],
    ['ends a sentence at a quoted exclamation', '“Stop!” she cried.', [1, 2]],
    ['does not end a sentence inside a number', 'It was 3.5 miles. Far.', [5, 1]],
    ['ends a sentence once at a run of terminators', 'Really?! Well... no… Fine', [1, 1, 1, 1]],
    ['joins a spaced ellipsis to the previous sentence', 'Oh! . . . by the way.', [1, 3]],
    ['keeps a spaced closing guillemet with the sentence', '« Viens ! » Il part.', [1, 2]],
    ['does not end a sentence at an abbreviated title', 'We met Mr. Vane. Mr. Vane left.', [4, 3]],
    [
      'does not end a sentence at a title before a lowercase word',
      'We met Mr. and Mrs. Gardiner there.',
      [7],
    ],
    [
      'does not treat the end of another abbreviation as a title',
      'It was 4 P.M. Then it rained.',
      [5, 3],
    ],
    ['does not treat an opening guillemet as a closer', 'Er ging. »Komm her!«', [2, 2]],
    ['ends a sentence at an initial', 'So did I. We chose plan B. It failed.', [3, 4, 2]],
    ['keeps emphasis marks with the sentence', '_Go._ *Now!* Please', [1, 1, 1]],
    [
      'keeps a guillemet on the next wrapped line with the sentence',
      '« Viens !\r\n», dit-il.\r\n\r\nFin.',
      [2, 1],
    ],
    ['gives a paragraph without words one sentence', '. . . !', [0]],
    ['does not end a sentence at an uppercase title', 'MRS. GRAY sat.', [3]],
    ['does not end a sentence at a title in single quotation marks', "'Mr. Gray sat.'", [3]],
    ['ends a sentence at a lowercase title', 'It was 4\u00a0m. Then more.', [4, 2]],
    ['ends a sentence at a title before a digit', 'On Main St. 12 cars stood.', [3, 3]],
    ['ends a sentence at a title before a closer', '“Yes, Dr.” He left.', [2, 2]],
    ['ends a sentence at a title with several periods', 'Well, Mr... Gray.', [2, 1]],
    ['ends a sentence at a title that ends a longer word', 'The ex-Dr. He left.', [2, 2]],
  ])('%s', (_name, body, expected) => {
    expect(analyzeText(body).sentences.map(({ words }) => words)).toEqual(expected);
  });

  it.each([
    [
      'joins a piece without words to the previous sentence',
      'Oh! . . . Well.',
      ['Oh! . . .', 'Well.'],
    ],
    [
      'joins an opening piece without words to the next sentence',
      '. . . And so. End.',
      ['. . . And so.', 'End.'],
    ],
    [
      'includes a spaced closing guillemet',
      '« Viens\u00a0!\u00a0» Il part.',
      ['« Viens\u00a0!\u00a0»', 'Il part.'],
    ],
  ])('%s', (_name, body, expected) => {
    expect(analyzeText(body).sentences.map(({ text }) => text)).toEqual(expected);
  });

  it('numbers sentences through the whole body', () => {
    expect(analyzeText('One. Two.\n\nThree.').sentences[2]).toEqual({
      index: 2,
      paragraphIndex: 1,
      start: 11,
      end: 17,
      text: 'Three.',
      words: 1,
    });
  });
});
