import { describe, expect, it } from 'vitest';

import { buildPassage } from '../../passage/build-passage';
import { formatLocation } from '../format-location';

const BODY = 'A heading.\n\nOne line,\nTwo lines,\nThree.\n\nFour,\nFive.\n\nProse follows.';

describe('formatLocation', () => {
  it.each([
    ['heading', 'Paragraph 1'],
    ['Two lines', 'Paragraph 2, line 2'],
    ['Two lines,\nThree', 'Paragraph 2, lines 2–3'],
    ['Three.\n\nFour', 'Paragraphs 2–3, lines 3–4'],
    ['heading.\n\nOne', 'Paragraphs 1–2'],
  ])('locates %j at "%s"', (quote, expected) => {
    const start = BODY.indexOf(quote);

    expect(formatLocation(buildPassage(BODY), { start, end: start + quote.length })).toBe(expected);
  });
});
