import { hasClass, isLowSurrogate, MARK, WHITESPACE } from './character-classes';

/** No real grapheme is longer, in code units. The limit bounds the work on a long run of marks. */
export const MAX_GRAPHEME_LENGTH = 32;

const ZERO_WIDTH_JOINER = '\u200d';
const REGIONAL_INDICATOR = /^[\u{1f1e6}-\u{1f1ff}]/u;
/** Two letters that compose as a mark does: Hangul with a jamo, or kana with a halfwidth voicing. */
const COMPOSING_PAIR = /[\u1100-\u11ff\uac00-\ud7a3][\u1160-\u11ff]|\S[\uff9e\uff9f]/;
/** The joiner, the skin tones, and the tags of a subdivision flag. */
const EMOJI_EXTENSION = /^(?:\u200d|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}])/u;

/** Returns false inside a surrogate pair, and between a character and its combining marks. */
export function isCharacterBoundary(text: string, offset: number): boolean {
  if (offset <= 0 || offset >= text.length) return true;
  if (isLowSurrogate(text.charCodeAt(offset))) return text.codePointAt(offset - 1)! <= 0xffff;
  return !hasClass(text, offset, MARK) || hasClass(text, offset - 1, WHITESPACE);
}

/** Returns whether normalization treats the text on the two sides of `offset` independently. */
export function isNormalizationBoundary(text: string, offset: number): boolean {
  return (
    isCharacterBoundary(text, offset) && !COMPOSING_PAIR.test(text.slice(offset - 1, offset + 1))
  );
}

/** A flag is a pair of regional indicators, so an odd count before `offset` means half a flag. */
function isInsideFlag(text: string, start: number, offset: number): boolean {
  const isIndicator = (index: number) => REGIONAL_INDICATOR.test(text.slice(index, index + 2));
  if (!isIndicator(offset)) return false;
  let indicatorCount = 0;
  for (let index = offset - 2; index >= start && isIndicator(index); index -= 2) indicatorCount++;
  return indicatorCount % 2 === 1;
}

/**
 * Returns the last offset in (`start`, `maxEnd`] that splits no emoji, flag or accented letter, or
 * `start` if the first grapheme is too long. A run over `MAX_GRAPHEME_LENGTH` is cut between code
 * points. Hermes has no `Intl.Segmenter`.
 */
export function findGraphemeBoundary(text: string, start: number, maxEnd: number): number {
  for (let offset = maxEnd; offset > maxEnd - MAX_GRAPHEME_LENGTH; offset--) {
    if (offset === start) return start;
    const isBoundary =
      isNormalizationBoundary(text, offset) &&
      text[offset - 1] !== ZERO_WIDTH_JOINER &&
      !EMOJI_EXTENSION.test(text.slice(offset, offset + 2)) &&
      !isInsideFlag(text, start, offset);
    if (isBoundary) return offset;
  }
  return isLowSurrogate(text.charCodeAt(maxEnd)) ? maxEnd - 1 : maxEnd;
}
