import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_OPTIONS, unicodeText } from '../../passage/__tests__/fixtures';
import { isHardWrapped } from '../detect-wrapping';
import { joinLines } from '../join-lines';
import {
  JOINED_PROSE,
  LONG_LINED_STANZA,
  STANZA,
  WRAPPED_PARAGRAPHS,
  WRAPPED_PROSE,
} from './samples';

const WITHOUT_BLANK_LINES = WRAPPED_PROSE.replaceAll('\n\n', '\n');

/** Returns what becomes of `block` as the last paragraph of a wrapped text. */
function joinBlock(block: string): string {
  return joinLines(`${WRAPPED_PROSE}\n\n`.repeat(4) + block).slice(4 * (JOINED_PROSE.length + 2));
}

describe('joinLines', () => {
  it.each([
    ['blank lines between paragraphs', WRAPPED_PROSE],
    ['no blank lines', WITHOUT_BLANK_LINES],
    ['spaces around its line breaks', WRAPPED_PROSE.replace(/(?<=[a-z])\n/g, ' \n ')],
    ['a page break besides its blank lines', WRAPPED_PROSE.replace('the\n', 'the\n\n')],
    ['only a page break in a sentence', WITHOUT_BLANK_LINES.replace('the\n', 'the\n\n\n')],
    ['only a page break after a sentence', WITHOUT_BLANK_LINES.replace('candle.\n', 'candle.\n\n')],
  ])('restores the paragraphs of prose with %s', (_name, body) => {
    expect(joinLines(body)).toBe(JOINED_PROSE);
  });

  it('keeps CRLF line breaks', () => {
    expect(joinLines(WITHOUT_BLANK_LINES.replaceAll('\n', '\r\n'))).toBe(
      JOINED_PROSE.replaceAll('\n', '\r\n'),
    );
  });

  it('keeps the whitespace around the text', () => {
    expect(joinLines(`\n  ${WRAPPED_PROSE}\n`)).toBe(`\n  ${JOINED_PROSE}\n`);
  });

  it('leaves nothing that looks wrapped', () => {
    expect(isHardWrapped(joinLines(WITHOUT_BLANK_LINES))).toBe(false);
  });

  it('returns a body that is not wrapped unchanged', () => {
    expect(joinLines(LONG_LINED_STANZA)).toBe(LONG_LINED_STANZA);
  });

  it('keeps paragraphs that were joined before a paste', () => {
    expect(joinLines(`${JOINED_PROSE}\n\n${WITHOUT_BLANK_LINES}`)).toBe(
      `${JOINED_PROSE}\n\n${JOINED_PROSE}`,
    );
  });

  it('makes a paragraph of a heading without blank lines', () => {
    const lines = WRAPPED_PARAGRAPHS[2]!;

    expect(joinLines(`Chapter 1\n${lines.join('\n')}`)).toBe(`Chapter 1\n\n${lines.join(' ')}`);
  });

  it('makes one paragraph of a stanza without blank lines', () => {
    expect(joinLines([WITHOUT_BLANK_LINES, STANZA, WITHOUT_BLANK_LINES].join('\n'))).toBe(
      [JOINED_PROSE, STANZA, JOINED_PROSE].join('\n\n'),
    );
  });

  it.each([
    ['a stanza', STANZA],
    ['a stanza in lowercase', STANZA.toLowerCase()],
    ['a stanza of full lines', LONG_LINED_STANZA],
    ['a couplet', 'The tide goes out,\nThe gulls come down.'],
  ])('leaves %s alone', (_name, block) => {
    expect(joinBlock(block)).toBe(block);
  });

  it.each([
    [
      'full lines that begin with capitals',
      'Nobody had thought to carry the news up to Mr.\nGrey.',
    ],
    ['two short lines', 'Nobody had thought\nof the news.'],
    ['a short line inside a paragraph', WRAPPED_PROSE.split('\n\n', 2).join('\n')],
  ])('joins %s', (_name, block) => {
    expect(joinBlock(block)).toBe(block.replaceAll('\n', ' '));
  });

  it('does not split stanzas at their sentence ends', () => {
    const stanzas = `\n\n${STANZA}`.repeat(2).replaceAll('out,', 'out.');

    expect(joinLines(`${WRAPPED_PROSE}\n\n`.repeat(2).trim() + stanzas)).toContain(stanzas);
  });

  it('joins a block quotation that is wrapped more narrowly', () => {
    const wideProse = `${'and so the long day wore on '.repeat(3)}\n`.repeat(30);

    expect(joinLines(`${wideProse}to its end.\n\n${WRAPPED_PROSE}`)).toContain(JOINED_PROSE);
  });

  it.each([
    ['drops the hyphen of a word that occurs unbroken', 'har-\nbor', 'harbor'],
    ['ignores the case of the unbroken word', 'No-\nbody', 'Nobody'],
    ['ignores ligatures in the unbroken word', 'ﬂow-\ner, a flower', 'ﬂower, a flower'],
    ['keeps the hyphen of any other word', 'lamp-\nlight', 'lamp-light'],
    ['drops a soft hyphen', 'lamp\u00ad\nlight', 'lamplight'],
    ['adds no space after a closed dash', 'lamp—\nlight', 'lamp—light'],
    ['adds no space after a closed typed dash', 'har--\nbor', 'har--bor'],
    ['keeps the space after an open dash', 'lamp —\nlight', 'lamp — light'],
    ['keeps the space after a lone hyphen', 'har -\nbor', 'har - bor'],
  ])('%s', (_name, brokenText, expected) => {
    const opening = 'In the end there was nothing left but a ';

    expect(joinBlock(opening + brokenText)).toBe(opening + expected);
  });

  it('changes only whitespace and hyphens in any wrapped text', () => {
    const removeSeparators = (text: string) =>
      text.replace(/[\p{White_Space}\u00ad\u2010\u2011-]/gu, '');
    const part = fc.oneof(unicodeText, fc.constantFrom(...WITHOUT_BLANK_LINES.split('\n')));
    const property = fc.property(fc.array(part), fc.boolean(), (parts, hasBlankLines) => {
      const prose = hasBlankLines ? WRAPPED_PROSE : WITHOUT_BLANK_LINES;
      const body = [prose, ...parts, prose].join('\n');

      expect(removeSeparators(joinLines(body))).toBe(removeSeparators(body));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
