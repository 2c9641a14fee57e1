import { findGraphemeBoundary } from './boundaries';

export const WHITESPACE_RUNS = /\p{White_Space}+/gu;

/** Returns `text` trimmed, with one space for each run of whitespace or line breaks. */
export function collapseWhitespace(text: string): string {
  return text.replace(WHITESPACE_RUNS, ' ').trim();
}

/** Collapses only as much of `text` as it takes to get more than `minLength` code units. */
function collapseOpening(text: string, minLength: number): string {
  for (let length = 2 * (minLength + 1); ; length *= 2) {
    const opening = collapseWhitespace(text.slice(0, length));
    if (opening.length > minLength || length >= text.length) return opening;
  }
}

/** Returns the opening of `text` on one line: at most `maxLength` code units, plus "…" if cut. */
export function createExcerpt(text: string, maxLength: number): string {
  // The code point after the cut, which may be two code units, decides whether it is a boundary.
  const opening = collapseOpening(text, maxLength + 1);
  if (opening.length <= maxLength) return opening;
  return `${opening.slice(0, findGraphemeBoundary(opening, 0, maxLength)).trimEnd()}…`;
}
