import { describe, expect, it } from 'vitest';

import type { Span } from '../../text/span';
import { buildPassage, type Passage } from '../build-passage';
import {
  extendToLines,
  extendToSentences,
  moveSelectionEdge,
  selectFirstSentence,
  selectNextSentence,
  selectWord,
} from '../selection';
import { getSpan, sliceSpan } from './fixtures';

const BODY = 'Ida met Mr. Grey. “Come in,\nsit down!” Rain fell.\n\n* * *\n\nNobody spoke';

/** Returns the text of the selection that `update` makes of the selected `text`. */
function updateSelection(
  text: string,
  update: (passage: Passage, selection: Span) => Span,
  body = BODY,
): string {
  return sliceSpan(body, update(buildPassage(body), getSpan(body, text)));
}

describe('selectWord', () => {
  it.each([
    ['a word', 'met', 'met'],
    ['an opening quotation mark with its word', 'Come', '“Come'],
    ['a terminator and a closing mark with their word', 'down', 'down!”'],
    ['a word without its comma', 'in', 'in'],
  ])('starts with %s', (_name, word, expected) => {
    expect(updateSelection(word, (passage, span) => selectWord(passage, null, span))).toBe(
      expected,
    );
  });

  it.each([
    ['extends forward across paragraphs', 'fell.', 'Nobody', 'fell.\n\n* * *\n\nNobody'],
    ['extends backward', 'Grey.', 'met', 'met Mr. Grey.'],
    ['moves a nearer start inward', 'Ida met Mr. Grey.', 'met', 'met Mr. Grey.'],
    ['moves a nearer end inward', 'Ida met Mr. Grey.', 'Mr', 'Ida met Mr.'],
    ['keeps the selection on its first word', 'Ida met', 'Ida', 'Ida met'],
    ['keeps the selection on its last word', 'Ida met', 'met', 'Ida met'],
  ])('%s', (_name, text, word, expected) => {
    const wordSpan = getSpan(BODY, word);

    expect(updateSelection(text, (passage, span) => selectWord(passage, span, wordSpan))).toBe(
      expected,
    );
  });

  it('separates no character from its mark', () => {
    const select = (passage: Passage, word: Span) => selectWord(passage, null, word);

    expect(updateSelection('\ufe0fyou', select, 'I ❤\ufe0fyou!\ufe0f')).toBe('you!\ufe0f');
  });
});

describe('extendToSentences', () => {
  it.each([
    ['through a title', 'met', 'Ida met Mr. Grey.'],
    ['across a line break', 'sit', '“Come in,\nsit down!”'],
    ['across paragraphs', 'fell.\n\n* * *\n\nNobody', 'Rain fell.\n\n* * *\n\nNobody spoke'],
    ['no further than a whole sentence', 'Rain fell.', 'Rain fell.'],
  ])('extends %s', (_name, text, expected) => {
    expect(updateSelection(text, extendToSentences)).toBe(expected);
  });
});

describe('extendToLines', () => {
  it('extends both ends to their lines', () => {
    expect(updateSelection('b\n c', extendToLines, 'x\n a b\n c d \ny')).toBe('a b\n c d');
  });

  it('covers every row of a long line', () => {
    const line = `${'tide '.repeat(300)}gull${' tide'.repeat(300)}`;

    expect(updateSelection('gull', extendToLines, `x\n${line}\ny`)).toBe(line);
  });
});

describe('selectFirstSentence', () => {
  it('selects the sentence in which the row begins', () => {
    expect(updateSelection('sit down!” Rain fell.', selectFirstSentence)).toBe(
      '“Come in,\nsit down!”',
    );
  });
});

describe('selectNextSentence', () => {
  it.each([
    ['moves on from part of a sentence', 'Ida', '“Come in,\nsit down!”'],
    ['moves into the next paragraph', '* * *', 'Nobody spoke'],
    ['stays in the last sentence', 'Nobody', 'Nobody'],
  ])('%s', (_name, text, expected) => {
    expect(updateSelection(text, selectNextSentence)).toBe(expected);
  });
});

describe('moveSelectionEdge', () => {
  it.each([
    ['adds the previous word', 'in', 'start', -1, '“Come in'],
    ['adds the next word', 'sit', 'end', 1, 'sit down!”'],
    ['drops the first word', '“Come in,\nsit', 'start', 1, 'in,\nsit'],
    ['drops the last word', 'in,\nsit down!”', 'end', -1, 'in,\nsit'],
    ['goes forward past a row without words', 'fell.', 'end', 1, 'fell.\n\n* * *\n\nNobody'],
    ['goes back past a row without words', 'Nobody', 'start', -1, 'fell.\n\n* * *\n\nNobody'],
    ['keeps the only word from the start', 'met', 'start', 1, 'met'],
    ['keeps the only word from the end', 'met', 'end', -1, 'met'],
    ['stops at the start of the body', 'Ida', 'start', -1, 'Ida'],
    ['stops at the end of the body', 'spoke', 'end', 1, 'spoke'],
  ] as const)('%s', (_name, text, edge, direction, expected) => {
    expect(
      updateSelection(text, (passage, span) => moveSelectionEdge(passage, span, edge, direction)),
    ).toBe(expected);
  });
});
