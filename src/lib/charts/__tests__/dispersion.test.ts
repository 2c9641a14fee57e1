import { describe, expect, it } from 'vitest';

import { getDispersionPositions } from '../dispersion';

function createSpans(starts: number[]) {
  return starts.map((start) => ({ start, end: start + 1 }));
}

describe('getDispersionPositions', () => {
  it('returns each start as a fraction of the text', () => {
    expect(getDispersionPositions(createSpans([0, 25, 99]), 100, 10)).toEqual([0, 0.25, 0.99]);
  });

  it('keeps the first span of a bucket', () => {
    expect(getDispersionPositions(createSpans([21, 22, 29, 30]), 100, 10)).toEqual([0.21, 0.3]);
  });

  it('returns at most maxTickCount positions', () => {
    const spans = createSpans(Array.from({ length: 1_000 }, (_, index) => index));

    expect(getDispersionPositions(spans, 1_000, 80)).toHaveLength(80);
  });
});
