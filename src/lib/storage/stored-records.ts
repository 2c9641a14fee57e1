import type { Draft, Reading, TextSummary } from '@/lib/records';

export interface TextCollection {
  /** Incremented when the library is cleared, which outdates every earlier draft. */
  readonly generation: number;
  /** In descending `updatedAt`. */
  readonly texts: readonly TextSummary[];
}

export interface StoredReading extends Reading {
  /** The `updatedAt` of the last save from the editor. Citing a line leaves it unchanged. */
  readonly editedAt: string;
}

/** The Readings of one text. */
export interface ReadingCollection {
  /** The revision of the body that the evidence was checked against. */
  readonly bodyRevision: number;
  /** In descending `confidence`, then descending `updatedAt`. */
  readonly readings: readonly StoredReading[];
}

export interface StoredDraft {
  readonly draft: Draft;
  /** The `generation` of the library when the draft was written. */
  readonly generation: number;
  /** Higher for a draft that was written later, whatever the clock did. */
  readonly sequence: number;
  /** The Text's `updatedAt` or the Reading's `editedAt` that it edits; null for a new record. */
  readonly baseUpdatedAt: string | null;
  /** For each position in the saved Reading's evidence, the id that the editor last saw there. */
  readonly baseEvidenceIds: readonly (string | null)[];
}
