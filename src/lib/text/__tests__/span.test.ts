import { describe, expect, it } from 'vitest';

import { doSpansOverlap, findSpanIndex, sliceSpans } from '../span';

describe('doSpansOverlap', () => {
  it.each([
    ['shares one index', 5, 9, true],
    ['lies inside', 4, 5, true],
    ['touches the end', 6, 9, false],
    ['touches the start', 0, 3, false],
  ])('compares a span that %s', (_name, start, end, expected) => {
    expect(doSpansOverlap({ start: 3, end: 6 }, { start, end })).toBe(expected);
  });
});

describe('findSpanIndex', () => {
  const spans = [
    { start: 2, end: 4 },
    { start: 4, end: 6 },
    { start: 9, end: 12 },
  ];

  it.each([
    ['the span that holds the offset', 5, 1],
    ['the later span at a shared boundary', 4, 1],
    ['the next span in a gap', 7, 2],
    ['the first span before every span', 0, 0],
    ['the number of spans after the last', 12, 3],
  ])('returns %s', (_name, offset, expected) => {
    expect(findSpanIndex(spans, offset)).toBe(expected);
  });
});

describe('sliceSpans', () => {
  const spans = [0, 3, 6, 9].map((start) => ({ start, end: start + 2 }));

  it.each([
    ['includes the spans that cross its ends', 4, 7, [3, 6]],
    ['excludes the spans that touch its ends', 2, 6, [3]],
    ['reaches the last span', 8, 20, [9]],
    ['is empty after the last span', 11, 20, []],
  ])('%s', (_name, start, end, expectedStarts) => {
    expect(sliceSpans(spans, { start, end }).map((span) => span.start)).toEqual(expectedStarts);
  });
});
