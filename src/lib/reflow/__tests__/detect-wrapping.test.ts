import { describe, expect, it } from 'vitest';

import { isHardWrapped } from '../detect-wrapping';
import { JOINED_PROSE, LONG_LINED_STANZA, STANZA, WRAPPED_PROSE } from './samples';

const LONG_JOINED_PROSE = `${JOINED_PROSE}\n\n`.repeat(50);

describe('isHardWrapped', () => {
  it.each([
    ['wrapped paragraphs', WRAPPED_PROSE],
    ['wrapped lines without blank lines', WRAPPED_PROSE.replaceAll('\n\n', '\n')],
    ['CRLF line breaks', WRAPPED_PROSE.replaceAll('\n', '\r\n')],
    ['a long wrapped text', `${WRAPPED_PROSE}\n\n`.repeat(500)],
    ['a wrapped paste after joined text', LONG_JOINED_PROSE + WRAPPED_PROSE],
    ['a wrapped paste before joined text', `${WRAPPED_PROSE}\n\n${LONG_JOINED_PROSE}`],
  ])('is true for %s', (_name, body) => {
    expect(isHardWrapped(body)).toBe(true);
  });

  it.each([
    ['an empty body', ''],
    ['unwrapped paragraphs', JOINED_PROSE],
    ['one paragraph a line', JOINED_PROSE.replaceAll('\n\n', '\n')],
    ['long lines without terminators', `${'word '.repeat(60)}\n`.repeat(5)],
    ['capitalized verse with long lines', LONG_LINED_STANZA],
    ['lowercase verse with short lines', `${STANZA}\n`.repeat(5).toLowerCase()],
    [
      'lowercase verse that breaks at commas',
      LONG_LINED_STANZA.toLowerCase().replace(/\n/g, ',\n'),
    ],
    ['free verse of uneven lines', LONG_LINED_STANZA.toLowerCase().replace(/\n/g, '\nand\nso\n')],
    ['a single wrapped line', WRAPPED_PROSE.split('\n', 2).join('\n')],
  ])('is false for %s', (_name, body) => {
    expect(isHardWrapped(body)).toBe(false);
  });
});
