/** A Text without its body, which is stored under its own key. */
export interface TextSummary {
  readonly id: string;
  readonly title: string;
  readonly author: string;
  readonly wordCount: number;
  /** The opening of the body on one line, for the Library. */
  readonly excerpt: string;
  readonly bodyRevision: number;
  readonly createdAt: string;
  readonly updatedAt: string;
}

/** Identifies one occurrence of a quote by its offset and the text on both sides. */
export interface QuoteAnchor {
  readonly start: number;
  readonly prefix: string;
  readonly suffix: string;
}

/** An evidence line as an editor holds it, before it belongs to a saved Reading. */
export interface EvidenceInput {
  readonly id: string;
  /** While `found` is true, this equals the body's slice that begins at `anchor.start`. */
  readonly quote: string;
  readonly anchor: QuoteAnchor;
  readonly paragraphIndex: number | null;
  readonly found: boolean;
}

export interface Evidence extends EvidenceInput {
  readonly readingId: string;
  readonly order: number;
}

export interface Reading {
  readonly id: string;
  readonly textId: string;
  readonly title: string;
  readonly hypothesis: string;
  readonly confidence: number;
  /** In ascending `order`. */
  readonly evidence: readonly Evidence[];
  readonly createdAt: string;
  readonly updatedAt: string;
}

export interface AppState {
  readonly schemaVersion: number;
  readonly onboardingDone: boolean;
  readonly passageFontSize: number;
  /** True once the reader has selected a span, which hides the selection hint. */
  readonly hasSelectedSpan: boolean;
}

export interface TextFields {
  readonly title: string;
  readonly author: string;
  readonly body: string;
}

export interface ReadingFields {
  readonly title: string;
  readonly hypothesis: string;
  readonly confidence: number;
  readonly evidence: readonly EvidenceInput[];
}

/** The Reading Editor's input, which may be incomplete. */
export interface ReadingDraftFields extends Omit<ReadingFields, 'confidence'> {
  /** Null while the numeric field is empty. */
  readonly confidence: number | null;
  /** The content of the "Paste a quote" field. */
  readonly pendingQuote: string;
}

export interface TextDraft {
  readonly kind: 'text';
  /** The id of the Text, which exists only if the draft is an edit. */
  readonly id: string;
  readonly fields: TextFields;
}

export interface ReadingDraft {
  readonly kind: 'reading';
  /** The id of the Reading, which exists only if the draft is an edit. */
  readonly id: string;
  readonly textId: string;
  readonly fields: ReadingDraftFields;
}

export type Draft = TextDraft | ReadingDraft;
