import { findTrimmedLines } from '../analysis/lines';
import { normalizeWord, trimApostrophes } from '../analysis/normal-form';
import { findWords } from '../analysis/words';
import { hasClass, HYPHEN } from '../text/character-classes';
import type { Span } from '../text/span';
import { detectWrapWidth } from './detect-wrapping';
import { groupParagraphs } from './group-paragraphs';
import { readSourceLines } from './source-lines';

const SOFT_HYPHEN = '\u00ad';
/** A dash that touches the word before it is set without spaces, so it takes none after it. */
const CLOSED_DASH = /\S(?:—|--)$/;

type WordLookup = (word: string) => boolean;

function getWordKey(word: string): string {
  return trimApostrophes(normalizeWord(word)).toLowerCase();
}

/** Returns a test for whether `body` has a word, in any case. It reads the body on first use. */
function createWordLookup(body: string): WordLookup {
  let vocabulary: Set<string> | undefined;
  return (word) => {
    if (!vocabulary) {
      const spellings = new Set(findWords(body).map(({ start, end }) => body.slice(start, end)));
      vocabulary = new Set(Array.from(spellings, getWordKey));
    }
    return vocabulary.has(getWordKey(word));
  };
}

/** Returns the word that a hyphen at the end of `line` breaks, without that hyphen, or null. */
function findBrokenWord(body: string, line: Span, next: Span): string | null {
  if (!hasClass(body, line.end - 1, HYPHEN)) return null;
  const head = findWords(body, line).pop();
  const [tail] = findWords(body, next);
  if (head?.end !== line.end - 1 || tail?.start !== next.start) return null;
  return body.slice(head.start, head.end) + body.slice(tail.start, tail.end);
}

/** Returns the text of `line` as it reads when `next` follows on the same line. */
function formatJoinedLine(body: string, line: Span, next: Span, hasWord: WordLookup): string {
  const text = body.slice(line.start, line.end);
  if (text.endsWith(SOFT_HYPHEN)) return text.slice(0, -1);
  const brokenWord = findBrokenWord(body, line, next);
  if (brokenWord !== null) return hasWord(brokenWord) ? text.slice(0, -1) : text;
  return CLOSED_DASH.test(text.slice(-3)) ? text : `${text} `;
}

/** Returns a function that gives a wrapped quote the form that `joinLines` gave it in `body`. */
export function createQuoteJoiner(body: string): (quote: string) => string {
  const hasWord = createWordLookup(body);
  return (quote) =>
    findTrimmedLines(quote)
      .map((line, index, lines) => {
        const next = lines[index + 1];
        return next
          ? formatJoinedLine(quote, line, next, hasWord)
          : quote.slice(line.start, line.end);
      })
      .join('');
}

/**
 * Joins the lines inside each prose paragraph of a hard-wrapped `body`, and puts a blank line
 * between paragraphs that had none, so the result can be slightly longer. Verse keeps its lines. A
 * body that does not look wrapped is returned unchanged.
 */
export function joinLines(body: string): string {
  const width = detectWrapWidth(body);
  if (width === null) return body;
  const hasWord = createWordLookup(body);
  const lineBreak = body.includes('\r\n') ? '\r\n' : '\n';
  const parts: string[] = [];
  let copiedEnd = 0;

  for (const { lines, isProse } of groupParagraphs(body, readSourceLines(body), width)) {
    const joinCount = isProse ? lines.length - 1 : 0;
    for (let index = 0; index < joinCount; index++) {
      const line = lines[index]!;
      const next = lines[index + 1]!;
      parts.push(body.slice(copiedEnd, line.start), formatJoinedLine(body, line, next, hasWord));
      copiedEnd = next.start;
    }
    const lastLine = lines[lines.length - 1]!;
    if (!lastLine.isBeforeBlankLine) {
      parts.push(body.slice(copiedEnd, lastLine.end), lineBreak);
      copiedEnd = lastLine.end;
    }
  }
  return parts.join('') + body.slice(copiedEnd);
}
