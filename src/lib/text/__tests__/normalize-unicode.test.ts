import { describe, expect, it } from 'vitest';

import { normalizeUnicode } from '../normalize-unicode';

describe('normalizeUnicode', () => {
  it('normalizes every chunk of a long word', () => {
    expect(normalizeUnicode('\ufb02'.repeat(300), 'NFKC')).toBe('fl'.repeat(300));
  });

  it('does not sort marks across chunks', () => {
    const marks = `${'\u0301'.repeat(1_000)}\u0323`;

    expect(normalizeUnicode(marks, 'NFD')[0]).toBe('\u0301');
  });
});
