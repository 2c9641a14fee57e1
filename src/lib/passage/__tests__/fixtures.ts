import * as fc from 'fast-check';

import type { Span } from '../../text/span';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const FRAGMENTS = [
  ...['a', 'Word', 'Mr.', 'é', 'e\u0301', '\u0323', 'ﬂ', '𝐚', '한', '\u1112\u1161', '7'],
  ...[' ', ' ', '\t', '\u00a0', '\n', '\r\n', '\n\n', '\u0085', '\u2029'],
  ...['.', '!', '…', ',', '-', '—', '“', '”', '"', '’', '»', '(', '*', '´'],
  ...['\u00ad', '\u200d', '\ufeff', '❤️', '🇫🇷', '\ud83d', '\ude00'],
];

/** Any code points, mixed with the characters that the text rules treat specially. */
export const unicodeText = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 4 },
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 60,
  size: 'max',
});

/** Returns the span of the first `text` in `body` at or after `minStart`. */
export function getSpan(body: string, text: string, minStart = 0): Span {
  const start = body.indexOf(text, minStart);
  if (start === -1) throw new RangeError(`text "${text}" is not in body "${body}"`);
  return { start, end: start + text.length };
}

export function sliceSpan(body: string, { start, end }: Span): string {
  return body.slice(start, end);
}

export function sliceSpans(body: string, spans: readonly Span[]): string[] {
  return spans.map((span) => sliceSpan(body, span));
}
