import { describe, expect, it } from 'vitest';

import { parseSpan } from '../parse-span';

describe('parseSpan', () => {
  it('accepts a span that ends with the body', () => {
    expect(parseSpan({ start: '0', end: '10' }, 10)).toEqual({ start: 0, end: 10 });
  });

  it.each([
    {},
    { start: '3', end: '3' },
    { start: '-1', end: '3' },
    { start: '3', end: '11' },
    { start: '1.5', end: '3' },
    { start: 'a', end: '3' },
  ])('refuses %j', (params) => {
    expect(parseSpan(params, 10)).toBeNull();
  });
});
