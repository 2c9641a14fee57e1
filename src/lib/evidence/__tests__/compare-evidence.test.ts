import { describe, expect, it } from 'vitest';

import { getSpan } from '../../passage/__tests__/fixtures';
import type { Evidence } from '../../records';
import { compareEvidence, type ComparisonRow } from '../compare-evidence';
import { createEvidence } from '../evidence-line';

const BODY = 'one two three four five six';

function createLines(...quotes: string[]): Evidence[] {
  return quotes.map((quote, order) => ({
    ...createEvidence(`line-${order}`, BODY, getSpan(BODY, quote)),
    readingId: 'reading',
    order,
  }));
}

function createFlaggedLines(...quotes: string[]): Evidence[] {
  return createLines(...quotes).map((line) => ({ ...line, found: false, paragraphIndex: null }));
}

function summarizeRows(rows: readonly ComparisonRow[]): string[][] {
  return rows.map(({ lines }) =>
    lines.map(({ sides, evidence }) => `${sides.join('')} ${evidence.quote}`),
  );
}

describe('compareEvidence', () => {
  it.each([
    ['orders rows by the passage', ['six', 'one'], ['four'], [['A one'], ['B four'], ['A six']]],
    ['shows an identical span once', ['two'], ['two'], [['AB two']]],
    ['shows both overlapping quotes', ['two three'], ['one two'], [['B one two', 'A two three']]],
    ['keeps touching spans apart', ['one '], ['two'], [['A one '], ['B two']]],
    ['keeps overlaps of one side apart', ['one two', 'two'], [], [['A one two'], ['A two']]],
    [
      'joins spans through an overlap with the other side',
      ['one two', 'three four'],
      ['two three'],
      [['A one two', 'B two three', 'A three four']],
    ],
    ['has no rows without evidence', [], [], []],
  ])('%s', (_name, quotesA, quotesB, expected) => {
    const rows = compareEvidence(createLines(...quotesA), createLines(...quotesB));

    expect(summarizeRows(rows)).toEqual(expected);
  });

  it('marks only the rows with both sides as shared', () => {
    const rows = compareEvidence(createLines('one two', 'five'), createLines('two', 'six'));

    expect(rows.map(({ isShared }) => isShared)).toEqual([true, false, false]);
  });

  it('puts a flagged line last', () => {
    const rows = compareEvidence(createFlaggedLines('one two'), createLines('two'));

    expect(summarizeRows(rows)).toEqual([['B two'], ['A one two']]);
  });

  it('shares a flagged line only if it is identical', () => {
    const rows = compareEvidence(createFlaggedLines('one', 'one two'), createFlaggedLines('one'));

    expect(summarizeRows(rows)).toEqual([['AB one'], ['A one two']]);
  });
});
