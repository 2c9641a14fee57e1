import { findSentences } from '../analysis/sentences';
import { FORMAT, MARK, QUOTATION_MARK, TERMINATOR } from '../text/character-classes';
import { skipBackward, skipForward } from '../text/scan';
import { findSpanIndex, type Span } from '../text/span';
import { findNextWord, findPreviousWord } from './adjacent-words';
import type { Passage } from './build-passage';
import { findLineEndRow, findLineStartRow } from './find-rows';

/** These belong to the character before them, and a quote never separates them from it. */
const ATTACHED = MARK | FORMAT;

/** Returns where a selection that begins with `word` starts: before its quotation marks. */
function getSelectionStart(body: string, word: Span): number {
  return skipBackward(body, 0, skipForward(body, word.start, word.end, ATTACHED), QUOTATION_MARK);
}

/** Returns where a selection that closes with `word` ends: after its terminators and quotes. */
function getSelectionEnd(body: string, word: Span): number {
  return skipForward(body, word.end, body.length, QUOTATION_MARK | TERMINATOR | ATTACHED);
}

/** Returns the first sentence that ends after `offset`, or null after the last one. */
function findSentence({ body, paragraphs }: Passage, offset: number): Span | null {
  const paragraph = paragraphs[findSpanIndex(paragraphs, offset)];
  if (!paragraph) return null;
  const sentences = findSentences(body, paragraph);
  return sentences[findSpanIndex(sentences, offset)]!;
}

/** Starts a selection at `word`, or moves the nearer end of `selection` to it. */
export function selectWord({ body }: Passage, selection: Span | null, word: Span): Span {
  const start = getSelectionStart(body, word);
  const end = getSelectionEnd(body, word);
  if (!selection) return { start, end };
  return start - selection.start < selection.end - end
    ? { start, end: Math.max(selection.end, end) }
    : { start: Math.min(selection.start, start), end };
}

export function extendToSentences(passage: Passage, selection: Span): Span {
  return {
    start: findSentence(passage, selection.start)?.start ?? selection.start,
    end: findSentence(passage, selection.end - 1)?.end ?? selection.end,
  };
}

export function extendToLines({ rows }: Passage, selection: Span): Span {
  return {
    start: findLineStartRow(rows, selection.start).start,
    end: findLineEndRow(rows, selection.end - 1).end,
  };
}

/** Selects the sentence in which `row` begins. */
export function selectFirstSentence(passage: Passage, row: Span): Span {
  return extendToSentences(passage, { start: row.start, end: row.start + 1 });
}

/** Selects the sentence after the one in which `selection` ends; unchanged in the last sentence. */
export function selectNextSentence(passage: Passage, selection: Span): Span {
  return findSentence(passage, extendToSentences(passage, selection).end) ?? selection;
}

function moveStart(passage: Passage, selection: Span, direction: -1 | 1): Span {
  const firstWord = findNextWord(passage, selection.start);
  const word =
    direction === -1
      ? findPreviousWord(passage, (firstWord ?? selection).start)
      : firstWord && findNextWord(passage, firstWord.end);
  if (!word || word.end > selection.end) return selection;
  return { start: getSelectionStart(passage.body, word), end: selection.end };
}

function moveEnd(passage: Passage, selection: Span, direction: -1 | 1): Span {
  const lastWord = findPreviousWord(passage, selection.end);
  const word =
    direction === 1
      ? findNextWord(passage, selection.end)
      : lastWord && findPreviousWord(passage, lastWord.start);
  if (!word || word.end <= selection.start) return selection;
  return { start: selection.start, end: getSelectionEnd(passage.body, word) };
}

/** Moves one `edge` by a word. The selection keeps at least one word, and stays inside the body. */
export function moveSelectionEdge(
  passage: Passage,
  selection: Span,
  edge: 'start' | 'end',
  direction: -1 | 1,
): Span {
  return edge === 'start'
    ? moveStart(passage, selection, direction)
    : moveEnd(passage, selection, direction);
}
