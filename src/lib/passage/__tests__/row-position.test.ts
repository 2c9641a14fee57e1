import { describe, expect, it } from 'vitest';

import { getBodyOffset, getRowPosition } from '../row-position';

const ROWS = [
  { start: 0, end: 10 },
  { start: 12, end: 32 },
];

describe('getRowPosition', () => {
  it.each([
    ['inside a row', 17, { index: 1, fraction: 0.25 }],
    ['between rows', 11, { index: 1, fraction: 0 }],
    ['past the last row', 99, { index: 1, fraction: 1 }],
  ])('converts an offset %s', (_, offset, expected) => {
    expect(getRowPosition(ROWS, offset)).toEqual(expected);
  });
});

describe('getBodyOffset', () => {
  it.each([
    ['inside a row', { index: 1, fraction: 0.25 }, 17],
    ['above its row', { index: 1, fraction: -0.5 }, 12],
    ['without a row', { index: 2, fraction: 0.5 }, 0],
  ])('converts a position %s', (_, position, expected) => {
    expect(getBodyOffset(ROWS, position)).toBe(expected);
  });
});
