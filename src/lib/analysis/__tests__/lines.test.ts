import { describe, expect, it } from 'vitest';

import { findTrimmedLines } from '../lines';

describe('findTrimmedLines', () => {
  it('gives the offsets of the trimmed text and of its indentation', () => {
    expect(findTrimmedLines('a\r\n\t b ')[1]).toMatchObject({ indentStart: 3, start: 5, end: 6 });
  });

  it('sets isAfterBlankLine for the first line and after a blank line', () => {
    const lines = findTrimmedLines('a\nb\n \nc');

    expect(lines.map(({ isAfterBlankLine }) => isAfterBlankLine)).toEqual([true, false, true]);
  });
});
