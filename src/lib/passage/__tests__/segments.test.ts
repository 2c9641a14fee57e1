import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findWords } from '../../analysis/words';
import { type Mark, splitIntoSegments } from '../segments';
import { getSpan, PROPERTY_OPTIONS, sliceSpan, sliceSpans, unicodeText } from './fixtures';

const BODY = '(Ida said, “come in.”)';
const RANGE = { start: 0, end: BODY.length };

function getHighlights(marks: readonly Mark[], range = RANGE): string[][] {
  return splitIntoSegments(range, marks).map((segment) => [
    sliceSpan(BODY, segment),
    segment.highlight,
  ]);
}

function getTappedWords(marks: readonly Mark[]): (string | null)[][] {
  return splitIntoSegments(RANGE, marks, findWords(BODY)).map((segment) => [
    sliceSpan(BODY, segment),
    segment.word && sliceSpan(BODY, segment.word),
  ]);
}

describe('splitIntoSegments', () => {
  it('returns one plain segment without marks or words', () => {
    expect(splitIntoSegments(RANGE, [])).toEqual([{ ...RANGE, highlight: 'none', word: null }]);
  });

  it('shows where unordered marks overlap', () => {
    expect(getHighlights([getSpan(BODY, 'said,'), getSpan(BODY, '(Ida said')])).toEqual([
      ['(Ida ', 'single'],
      ['said', 'overlap'],
      [',', 'single'],
      [' “come in.”)', 'none'],
    ]);
  });

  it('shows an active mark above the others', () => {
    expect(getHighlights([{ ...getSpan(BODY, '(Ida'), isActive: true }, RANGE])).toEqual([
      ['(Ida', 'active'],
      [' said, “come in.”)', 'single'],
    ]);
  });

  it('clips a mark to the range and ignores one outside it', () => {
    const marks = [getSpan(BODY, 'Ida said, “come'), getSpan(BODY, '(')];

    expect(getHighlights(marks, getSpan(BODY, 'said'))).toEqual([['said', 'single']]);
  });

  it('gives trailing punctuation to the previous word, and the opening to the first', () => {
    expect(getTappedWords([])).toEqual([
      ['(', 'Ida'],
      ['Ida ', 'Ida'],
      ['said, “', 'said'],
      ['come ', 'come'],
      ['in.”)', 'in'],
    ]);
  });

  it('gives the quotation mark that opens a mark to the next word', () => {
    expect(getTappedWords([getSpan(BODY, '“come')])).toContainEqual(['“', 'come']);
  });

  it('gives the space after a mark to the previous word', () => {
    expect(getTappedWords([getSpan(BODY, 'Ida')])).toContainEqual([' ', 'Ida']);
  });

  it('gives both parts of a word that a mark cuts to that word', () => {
    const segments = getTappedWords([getSpan(BODY, 'me')]);

    expect(segments.filter(([, word]) => word === 'come').map(([text]) => text)).toEqual([
      'co',
      'me',
      ' ',
    ]);
  });

  it('tiles any range with non-empty segments', () => {
    const mark = fc
      .tuple(fc.nat(80), fc.nat(30), fc.boolean())
      .map(([start, length, isActive]) => ({ start, end: start + length, isActive }));
    const property = fc.property(unicodeText, fc.nat(10), fc.array(mark), (body, start, marks) => {
      const range = { start: Math.min(start, body.length), end: body.length };

      const texts = sliceSpans(body, splitIntoSegments(range, marks, findWords(body, range)));

      return texts.join('') === sliceSpan(body, range) && !texts.includes('');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
