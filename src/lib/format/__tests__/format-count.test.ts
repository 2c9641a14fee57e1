import { describe, expect, it } from 'vitest';

import { formatCount, formatLimitMessage } from '../format-count';

describe('formatCount', () => {
  it.each([
    [0, '0 words'],
    [1, '1 word'],
    [999, '999 words'],
    [1_000, '1,000 words'],
    [1_234_567, '1,234,567 words'],
  ])('formats %i as "%s"', (count, expected) => {
    expect(formatCount(count, 'word')).toBe(expected);
  });
});

describe('formatLimitMessage', () => {
  it('names the field and its limit', () => {
    expect(formatLimitMessage('Text', 200_000)).toBe('Text limit reached (200,000 characters)');
  });
});
