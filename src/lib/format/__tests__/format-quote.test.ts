import { describe, expect, it } from 'vitest';

import { createEvidence } from '../../evidence/evidence-line';
import { buildPassage } from '../../passage/build-passage';
import { describeEvidence, formatPreview, formatQuote, replaceLineBreaks } from '../format-quote';

const VERSE = 'One line,\r\n  Two lines.\n\nThree,\nFour.';
const LINE = createEvidence('line', VERSE, { start: 4, end: 16 });

describe('formatQuote', () => {
  it('joins the wrapped lines of prose', () => {
    expect(formatQuote('a dark\r\n  night', false)).toBe('a dark night');
  });

  it('puts one slash between lines of verse', () => {
    expect(formatQuote('A  dark\r\n  Night', true)).toBe('A dark / Night');
  });
});

describe('formatPreview', () => {
  it.each([
    ['verse', true, 'One line, / Two l…'],
    ['prose', false, 'One line, Two l…'],
  ])('shows the first 15 characters of %s', (_name, isVerse, expected) => {
    expect(formatPreview(VERSE, isVerse, 15)).toBe(expected);
  });
});

describe('replaceLineBreaks', () => {
  it('replaces CRLF with one space and keeps a trailing space', () => {
    expect(replaceLineBreaks('Late\r\nOrchard ')).toBe('Late Orchard ');
  });
});

describe('describeEvidence', () => {
  it('gives the lines of a verse quote', () => {
    expect(describeEvidence(LINE, buildPassage(VERSE))).toEqual({
      quote: 'line, / Two',
      location: 'Paragraph 1, lines 1–2',
    });
  });

  it('gives the stored paragraph number without a passage', () => {
    expect(describeEvidence(LINE, undefined).location).toBe('Paragraph 1');
  });

  it('gives no location for a flagged line', () => {
    const flaggedLine = { ...LINE, found: false, paragraphIndex: null };

    expect(describeEvidence(flaggedLine, buildPassage(VERSE)).location).toBeNull();
  });
});
