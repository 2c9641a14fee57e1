import { describe, expect, it } from 'vitest';

import { countWords } from '../count-words';
import { findWords } from '../words';

describe('countWords', () => {
  it.each([
    ['counts five words in a plain sentence', 'It was a dark night.', 5],
    ['splits words at dashes', 'Wait—go--now — please', 4],
    ['keeps internal hyphens and apostrophes', 'My mother-in-law isn’t well-read - yet', 5],
    ['does not count a lone quotation mark', "‘Don’t go.’ ' ", 2],
    ['splits at no-break and zero-width spaces', 'one\u00a0two\u200bthree\u202ffour', 4],
    ['ignores emoji and emphasis marks', '🌙 _very_ *late* 🌙', 2],
    ['counts words in other alphabets', 'Тишина σιωπή मौन שקט', 4],
    ['splits numbers at punctuation', 'In 1813 it cost 1,000 pounds', 7],
    ['counts an unspaced run as one word', '雨停了。她走了。', 2],
    ['counts nothing in an empty text', '', 0],
    ['counts letters outside the basic plane', '𐐔𐐯𐑅 𐐔𐐯𐑅', 2],
    ['splits words at an unpaired surrogate', 'one\ud801two\udc14three', 3],
    ['joins words at each kind of hyphen', 'well\u2010read well\u2011read', 2],
    ['does not count U+02BC as a letter', '\u02bc isn\u02bct', 1],
    ['does not count marks or format characters alone', '\u0301 \u00ad \ufeff', 0],
    ['keeps a word whole across format characters', 'a\u200cb\u200dc\u2060d', 1],
  ])('%s', (_name, body, expected) => {
    expect(countWords(body)).toBe(expected);
  });
});

describe('findWords', () => {
  it('leaves a hyphen at either end out of a word', () => {
    expect(findWords('-well-read-')).toEqual([{ start: 1, end: 10 }]);
  });

  it('returns offsets into the text for a range', () => {
    expect(findWords('one two three', { start: 4, end: 7 })).toEqual([{ start: 4, end: 7 }]);
  });

  it('does not look past the end of the range for an internal hyphen', () => {
    expect(findWords('well-read', { start: 0, end: 5 })).toEqual([{ start: 0, end: 4 }]);
  });
});
