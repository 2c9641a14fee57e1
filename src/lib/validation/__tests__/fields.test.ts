import { describe, expect, it } from 'vitest';

import { parseConfidence, restoreRefusedInput } from '../confidence';
import { validateReadingFields } from '../reading-fields';
import { validateTextFields } from '../text-fields';

const TEXT = { title: 'Draft 3', author: '', body: 'It was a dark night.' };
const READING = { title: 'Waiting', hypothesis: 'She waits.', confidence: 50, evidence: [] };

describe('validateTextFields', () => {
  it.each([
    { field: 'title', limit: 200, message: 'Title limit reached (200 characters)' },
    { field: 'author', limit: 120, message: 'Author limit reached (120 characters)' },
    { field: 'body', limit: 200_000, message: 'Text limit reached (200,000 characters)' },
  ])('accepts $limit characters in $field and no more', ({ field, limit, message }) => {
    expect(validateTextFields({ ...TEXT, [field]: 'a'.repeat(limit) })).toEqual({});
    expect(validateTextFields({ ...TEXT, [field]: 'a'.repeat(limit + 1) })).toEqual({
      [field]: message,
    });
  });

  it('requires a title and a body that are not blank', () => {
    expect(validateTextFields({ title: ' ', author: ' ', body: ' \n\u00a0' })).toEqual({
      title: 'Enter a title',
      body: 'Enter the passage',
    });
  });

  it('refuses a body of U+0085 line breaks, which has no paragraph', () => {
    expect(validateTextFields({ ...TEXT, body: '\u0085' }).body).toBe('Enter the passage');
  });

  it('does not count the whitespace around a title', () => {
    expect(validateTextFields({ ...TEXT, title: ` ${'a'.repeat(200)} ` })).toEqual({});
  });

  it('counts UTF-16 code units', () => {
    expect(validateTextFields({ ...TEXT, title: '😀'.repeat(101) })).toHaveProperty('title');
  });
});

describe('validateReadingFields', () => {
  it.each([
    { field: 'title', limit: 120, message: 'Title limit reached (120 characters)' },
    { field: 'hypothesis', limit: 2_000, message: 'Hypothesis limit reached (2,000 characters)' },
  ])('accepts $limit characters in $field and no more', ({ field, limit, message }) => {
    expect(validateReadingFields({ ...READING, [field]: 'a'.repeat(limit) })).toEqual({});
    expect(validateReadingFields({ ...READING, [field]: 'a'.repeat(limit + 1) })).toEqual({
      [field]: message,
    });
  });

  it('requires a title and a hypothesis that are not blank', () => {
    expect(validateReadingFields({ ...READING, title: ' ', hypothesis: '\n' })).toEqual({
      title: 'Enter a title',
      hypothesis: 'Write your hypothesis',
    });
  });

  it.each([0, 100])('accepts the confidence %d', (confidence) => {
    expect(validateReadingFields({ ...READING, confidence })).toEqual({});
  });

  it.each([null, -1, 101, 7.5, NaN])('refuses the confidence %s', (confidence) => {
    expect(validateReadingFields({ ...READING, confidence, pendingQuote: '' })).toEqual({
      confidence: 'Enter a whole number from 0 to 100',
    });
  });
});

describe('parseConfidence', () => {
  it.each([
    ['72', 72],
    ['007', 7],
    [' 40 ', 40],
    ['150', 100],
    ['9'.repeat(400), 100],
    ['-5', 0],
    ['-0', 0],
    ['', null],
  ])('reads case %# as its clamped value', (input, confidence) => {
    expect(parseConfidence(input)).toEqual({ isAccepted: true, confidence });
  });

  it.each(['7.5', '7,5', 'abc', '5a', '1e2', '0x10', '-'])('refuses "%s"', (input) => {
    expect(parseConfidence(input)).toEqual({ isAccepted: false });
  });
});

describe('restoreRefusedInput', () => {
  it.each([
    ['a decimal point', '75', '7', '7.', '7.5'],
    ['a decimal comma and its digit', '72', '7', '7,5', '7,52'],
    ['a leading decimal point', '508', '50', '.', '.8'],
    ['two decimal points', '75', '7', '7..', '7..5'],
    ['a sign typed over the value', '505', '50', '-', '-5'],
    ['a sign in the empty field', '5', '', '-', '-5'],
  ])('restores %s', (_name, input, value, refusedInput, expected) => {
    expect(restoreRefusedInput(input, value, refusedInput)).toBe(expected);
  });

  it.each([
    ['a refused letter', '75', '7', '7a'],
    ['a deletion', '7', '75', '75.'],
    ['the value typed again', '7', '7', '7.'],
    ['no refusal', '75', '7', ''],
  ])('returns the input after %s', (_name, input, value, refusedInput) => {
    expect(restoreRefusedInput(input, value, refusedInput)).toBe(input);
  });
});
