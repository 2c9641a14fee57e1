import { describe, expect, it } from 'vitest';

import { formatOpening } from '../format-opening';

describe('formatOpening', () => {
  it.each([
    ['verse', 'The tide is out,\nThe boats lie down.\n\nNo bell is rung,\nNo lamp is lit.'],
    [
      'verse without blank lines',
      'The tide is out,\r\nThe boats lie down.\r\nNo bell is rung,\r\nNo lamp is lit.',
    ],
  ])('puts a slash between the lines of %s', (_name, body) => {
    expect(formatOpening(body)).toBe(
      'The tide is out, / The boats lie down. / No bell is rung, / No lamp is lit.',
    );
  });

  it('joins wrapped prose and its paragraphs with spaces', () => {
    expect(formatOpening('The tide was out and\nthe boats lay down.\n\nNobody came.')).toBe(
      'The tide was out and the boats lay down. Nobody came.',
    );
  });

  it('sets a heading off from the paragraph after it', () => {
    expect(formatOpening('Chapter 1\n\nNobody came.')).toBe('Chapter 1 · Nobody came.');
  });

  it('skips a long run of leading whitespace', () => {
    expect(formatOpening(`${'\n'.repeat(5_000)}Nobody came.`)).toBe('Nobody came.');
  });

  it('cuts a long body at 160 characters', () => {
    expect(formatOpening('x'.repeat(5_000))).toBe(`${'x'.repeat(160)}…`);
  });
});
