import { describe, expect, it } from 'vitest';

import { DIGIT, getClasses, hasClass, LETTER, UPPERCASE, WHITESPACE } from '../character-classes';

describe('hasClass', () => {
  it.each([
    ['a titlecase letter is uppercase', 'ǅ', UPPERCASE, true],
    ['U+02BC is not a letter', '\u02bc', LETTER, false],
    ['an Arabic-Indic digit is a digit', '٣', DIGIT, true],
    ['a superscript is not a digit', '²', DIGIT, false],
    ['U+0085 is whitespace', '\u0085', WHITESPACE, true],
    ['U+FEFF is not whitespace', '\ufeff', WHITESPACE, false],
    ['an unpaired surrogate is not a letter', '\udc14', LETTER, false],
  ])('%s', (_name, text, classes, expected) => {
    expect(hasClass(text, 0, classes)).toBe(expected);
  });

  it.each([0, 1])('classifies index %i of a surrogate pair by its code point', (index) => {
    expect(hasClass('𐐔', index, UPPERCASE)).toBe(true);
  });
});

describe('getClasses', () => {
  it.each([-1, 1])('returns 0 at index %i, outside the text', (index) => {
    expect(getClasses('a', index)).toBe(0);
  });
});
