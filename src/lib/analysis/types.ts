import type { Span } from '../text/span';
import type { ParagraphRange } from './paragraphs';

export interface Paragraph extends ParagraphRange {
  readonly index: number;
  readonly text: string;
  readonly words: number;
}

export interface Sentence extends Span {
  readonly index: number;
  readonly paragraphIndex: number;
  readonly text: string;
  readonly words: number;
}

/** One way in which the body writes a word. */
export interface Spelling {
  /** The normal form without apostrophes at its ends. */
  readonly form: string;
  /** `form` lowercased, without apostrophes. */
  readonly echoWord: string;
  /** The length in the body, which may differ from that of `form`. */
  readonly length: number;
  /** The offset of every word with this spelling, in ascending order. */
  readonly starts: readonly number[];
}

export interface Echo {
  readonly word: string;
  readonly count: number;
  /** True when every spelling is a function word: "their", but not "shell" with "she'll". */
  readonly isFunctionWord: boolean;
  readonly spellings: readonly Spelling[];
}

export interface Name {
  readonly name: string;
  readonly count: number;
  /** In text order, without a possessive ending. */
  readonly mentions: readonly Span[];
}

export interface Analysis {
  readonly body: string;
  readonly wordCount: number;
  readonly paragraphs: readonly Paragraph[];
  /** True when the body has several lines and no blank line, so that each line is a paragraph. */
  readonly hasLineParagraphs: boolean;
  readonly sentences: readonly Sentence[];
  readonly tensions: readonly Sentence[];
  readonly silences: readonly Paragraph[];
  readonly echoes: readonly Echo[];
  readonly names: readonly Name[];
}
