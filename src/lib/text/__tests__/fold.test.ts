import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS, sliceSpan, unicodeText } from '../../passage/__tests__/fixtures';
import { foldText } from '../fold';
import { getSourceSpan } from '../fold-offsets';
import { QUOTE_FOLDING, SEARCH_FOLDING } from '../foldings';

describe('foldText', () => {
  it.each([
    ['whitespace runs', 'a \t\r\n\u00a0b', 'a b'],
    ['a whitespace run with a format character in it', 'a \u00ad b', 'a b'],
    ['quotation marks and apostrophes', '“«„\u02bc’"', "''''''"],
    ['hyphens and dashes', '\u2010\u2011—–', '----–'],
    ['ligatures and ellipses', 'ﬃ…', 'ffi...'],
    ['decomposed letters', 'E\u0301 \u1112\u1161\u11ab ｶﾞ', 'É 한 ガ'],
    ['marks in either order', 'e\u0302\u0323 ê\u0323', 'ệ ệ'],
    ['astral letters', '𝐚😀', 'a😀'],
  ])('folds %s for quotes', (_name, source, expected) => {
    expect(foldText(source, QUOTE_FOLDING).text).toBe(expected);
  });

  it.each([
    ['case and accents', 'ÉCLAIR e\u0301clair', 'eclair eclair'],
    ['letters without a decomposition', 'Œuvre Søren Straße', 'oeuvre soren strasse'],
    ['both forms of sigma', 'ΟΔΟΣ οδός', 'οδοσ οδοσ'],
  ])('folds %s for search', (_name, source, expected) => {
    expect(foldText(source, SEARCH_FOLDING).text).toBe(expected);
  });

  it('folds a long text that expands', () => {
    expect(foldText('a…'.repeat(10_000), QUOTE_FOLDING).text).toBe('a...'.repeat(10_000));
  });

  it('records no edit where one code unit replaces one', () => {
    expect(foldText('“Déjà\nvu,” she said.', SEARCH_FOLDING).sourceEdits).toEqual([]);
  });
});

describe('getSourceSpan', () => {
  it('maps a range that follows longer and shorter replacements', () => {
    const source = 'ﬂy…\r\n\r\n home now';
    const folded = foldText(source, QUOTE_FOLDING);
    const start = folded.text.indexOf('home');

    expect(sliceSpan(source, getSourceSpan(folded, start, start + 4))).toBe('home');
  });

  it('maps every folded code unit to source text that folds to it', () => {
    const property = fc.property(unicodeText, (source) => {
      const folded = foldText(source, QUOTE_FOLDING);
      folded.text.split('').forEach((codeUnit, offset) => {
        const sourceText = sliceSpan(source, getSourceSpan(folded, offset, offset + 1));
        expect(foldText(sourceText, QUOTE_FOLDING).text).toContain(codeUnit);
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
