import { describe, expect, it } from 'vitest';

import { createEvidence } from '../../evidence/evidence-line';
import {
  areReadingFieldsEqual,
  BLANK_READING_FIELDS,
  moveItem,
  resolvePendingQuote,
} from '../reading-form';

const BODY = 'It was a dark night. Nobody came.';
const FIRST_LINE = createEvidence('first', BODY, { start: 0, end: 6 });
const SECOND_LINE = createEvidence('second', BODY, { start: 21, end: 33 });
const FIELDS = { ...BLANK_READING_FIELDS, evidence: [FIRST_LINE, SECOND_LINE] };

describe('areReadingFieldsEqual', () => {
  it('holds for copied lines', () => {
    const evidence = FIELDS.evidence.map((line) => ({ ...line }));

    expect(areReadingFieldsEqual(FIELDS, { ...FIELDS, evidence })).toBe(true);
  });

  it.each([
    ['title', { title: 'x' }],
    ['hypothesis', { hypothesis: 'x' }],
    ['confidence', { confidence: null }],
    ['pasted quote', { pendingQuote: 'x' }],
    ['evidence order', { evidence: [SECOND_LINE, FIRST_LINE] }],
    ['evidence count', { evidence: [FIRST_LINE] }],
  ])('detects a changed %s', (_, changes) => {
    expect(areReadingFieldsEqual({ ...FIELDS, ...changes }, FIELDS)).toBe(false);
  });
});

describe('resolvePendingQuote', () => {
  const resolveQuote = (pendingQuote: string, body = BODY) =>
    resolvePendingQuote('new', body, { ...FIELDS, pendingQuote });

  it("stores the passage's own text", () => {
    expect(resolveQuote(' “a  dark night” ')).toMatchObject({ line: { quote: 'a dark night' } });
  });

  it('refuses a quote that is absent', () => {
    expect(resolveQuote('a bright day')).toEqual({
      error: "This line isn't in the passage",
      hint: 'Capitals and punctuation must match.',
    });
  });

  it.each(['out, / The boats', 'out, // The boats'])(
    'reads the slash in "%s" as a line break',
    (quote) => {
      expect(resolveQuote(quote, 'The tide is out,\nThe boats lie down.')).toMatchObject({
        line: { quote: 'out,\nThe boats' },
      });
    },
  );

  it('keeps a slash that the passage has', () => {
    expect(resolveQuote('in / out', 'Tide in out, then in / out.')).toMatchObject({
      line: { quote: 'in / out' },
    });
  });

  it('refuses a quote that the Reading already has', () => {
    expect(resolveQuote('Nobody came.')).toEqual({ error: 'This Reading already has that line' });
  });

  it('refuses a match that whitespace stretches past the limit', () => {
    expect(resolveQuote('a b', `a${' '.repeat(999)}b`)).toEqual({
      error: 'Quote limit reached (1,000 characters)',
    });
  });
});

describe('moveItem', () => {
  it.each([
    [0, 2, 'bca'],
    [2, 0, 'cab'],
    [0, -1, 'abc'],
    [2, 3, 'abc'],
  ])('moves index %i to index %i', (fromIndex, toIndex, expected) => {
    expect(moveItem([...'abc'], fromIndex, toIndex).join('')).toBe(expected);
  });
});
