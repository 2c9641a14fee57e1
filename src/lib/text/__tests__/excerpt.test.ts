import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS, unicodeText } from '../../passage/__tests__/fixtures';
import { collapseWhitespace, createExcerpt } from '../excerpt';

describe('collapseWhitespace', () => {
  it('puts text on one trimmed line', () => {
    expect(collapseWhitespace(' one\r\n\r\n\ttwo\u00a0three\u0085four ')).toBe(
      'one two three four',
    );
  });
});

describe('createExcerpt', () => {
  it.each([
    ['keeps text of exactly maxLength', 'abcde', 5, 'abcde'],
    ['cuts text one over maxLength', 'abcdef', 5, 'abcde…'],
    ['leaves no space before the ellipsis', 'abcd efg', 5, 'abcd…'],
    ['counts a whitespace run as one space', `ab${' \n'.repeat(500)}cd`, 5, 'ab cd'],
    ['does not count trailing whitespace as cut text', `abcde${' '.repeat(500)}`, 5, 'abcde'],
    ['keeps a surrogate pair whole', 'abcd😀x', 5, 'abcd…'],
    ['keeps an accent with its letter', 'abcde\u0301x', 5, 'abcd…'],
    ['keeps a skin tone with its emoji', 'abc👍🏽x', 5, 'abc…'],
    ['keeps a joined emoji whole', 'ab👩‍💻x', 5, 'ab…'],
    ['cuts between two flags', '🇫🇷🇩🇪🇮🇹', 6, '🇫🇷…'],
    ['keeps a decomposed Hangul syllable whole', 'abc\u1112\u1161\u11abx', 5, 'abc…'],
    ['drops a first grapheme that is over maxLength', '👩‍💻', 2, '…'],
    ['cuts an endless run of marks', `a${'\u0301'.repeat(99)}`, 50, `a${'\u0301'.repeat(49)}…`],
    ['cuts an endless run of skin tones between pairs', '🏽'.repeat(99), 51, `${'🏽'.repeat(25)}…`],
  ])('%s', (_name, text, maxLength, expected) => {
    expect(createExcerpt(text, maxLength)).toBe(expected);
  });

  it('returns the whole line, or an opening of at most maxLength', () => {
    const property = fc.property(unicodeText, fc.nat(60), (text, maxLength) => {
      const line = collapseWhitespace(text);
      const excerpt = createExcerpt(text, maxLength);
      if (line.length <= maxLength) return excerpt === line;
      return excerpt.length <= maxLength + 1 && line.startsWith(excerpt.slice(0, -1));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
