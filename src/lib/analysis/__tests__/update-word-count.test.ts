import { describe, expect, it } from 'vitest';

import { countWords } from '../count-words';
import { updateWordCount } from '../update-word-count';

describe('updateWordCount', () => {
  it.each([
    ['the first character', '', 'I', 1],
    ['a space that splits a word', 'a darknight', 'a dark night', 3],
    ['a deletion that joins two words', 'a dark night', 'a darknight', 2],
    ['a second hyphen that makes a dash', 'well-read', 'well--read', 2],
    ['a deletion after a hyphen and apostrophes', "a-''b", "a-''", 1],
    ['a repeated word', 'so so', 'so so so', 3],
    ['a change to the second half of a surrogate pair', 'a\ud835\udec0b', 'a\ud835\udec1b', 2],
    ['a change to the first half of a surrogate pair', 'a\ud801\udc00b', 'a\ud83d\udc00b', 2],
    ['a cleared text', 'It was dark.', '', 0],
  ])('counts %s', (_name, previousText, nextText, expected) => {
    expect(updateWordCount(previousText, countWords(previousText), nextText)).toBe(expected);
  });

  it('takes the count of the unchanged text from previousCount', () => {
    expect(updateWordCount('one two three', 100, 'one two three four')).toBe(101);
  });
});
