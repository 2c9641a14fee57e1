import { describe, expect, it } from 'vitest';

import { splitBetween } from '../split-between';

const isDescending = (previous: number, next: number) => next < previous;

describe('splitBetween', () => {
  it('starts a group after each boundary', () => {
    expect(splitBetween([1, 5, 3, 4, 2], isDescending)).toEqual([[1, 5], [3, 4], [2]]);
  });

  it('returns no group for no items', () => {
    expect(splitBetween([], isDescending)).toEqual([]);
  });
});
