import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS, sliceSpans, unicodeText } from '../../passage/__tests__/fixtures';
import { createPassageIndex, findInPassage } from '../find-in-passage';

describe('findInPassage', () => {
  it.each([
    ['ignores case', 'Door, door, DOOR', 'dOOr', ['Door', 'door', 'DOOR']],
    ['ignores accents in the body', 'café cafe\u0301', 'cafe', ['café', 'cafe\u0301']],
    ['ignores accents in the query', 'cafe', 'Café', ['cafe']],
    ['ignores quote styles', '“It’s late”', `"it's`, ['“It’s']],
    ['ignores line wraps', 'a dark\r\n  night', 'dark night', ['dark\r\n  night']],
    ['ignores ligatures', 'the ﬂoor of the cœur', 'floor of the coeur', ['ﬂoor of the cœur']],
    ['ignores spaces around the query', 'door.', ' door ', ['door']],
    ['reads regular-expression syntax as text', 'abc a.c', 'a.c', ['a.c']],
    ['returns no overlapping matches', 'aaaaa', 'aa', ['aa', 'aa']],
    ['matches a ligature once', 'oﬀ', 'f', ['ﬀ']],
    ['finds nothing for a blank query', 'a b', ' ', []],
    ['finds nothing for absent text', 'door', 'window', []],
  ])('%s', (_name, body, query, expected) => {
    expect(sliceSpans(body, findInPassage(createPassageIndex(body), query))).toEqual(expected);
  });

  it('returns ordered, non-empty spans inside the body for any input', () => {
    const property = fc.property(unicodeText, fc.nat(30), fc.nat(3), (body, start, length) => {
      const spans = findInPassage(createPassageIndex(body), body.slice(start, start + length));
      return spans.every(
        (span, index) =>
          span.start >= 0 &&
          span.start < span.end &&
          span.end <= (spans[index + 1]?.start ?? body.length),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
