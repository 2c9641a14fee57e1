import { CONFIDENCE, MAX_LENGTH } from '@/constants/limits';
import { MESSAGE } from '@/constants/messages';

import { createEvidence, hasEvidenceSpan } from '../evidence/evidence-line';
import { findQuote } from '../evidence/find-quote';
import { formatLimitMessage } from '../format/format-count';
import type { EvidenceInput, Reading, ReadingDraftFields } from '../records';
import type { FormState } from './form-state';

export type ReadingForm = FormState<ReadingDraftFields>;

export interface QuoteRefusal {
  error: string;
  hint?: string;
}

/** How a quotation marks the end of a line of verse, or of a stanza. */
const VERSE_SLASHES = /\s\/{1,2}\s/g;

export const BLANK_READING_FIELDS: ReadingDraftFields = {
  title: '',
  hypothesis: '',
  confidence: CONFIDENCE.initial,
  evidence: [],
  pendingQuote: '',
};

export function getReadingFields(reading: Reading): ReadingDraftFields {
  const { title, hypothesis, confidence, evidence } = reading;
  return { title, hypothesis, confidence, evidence, pendingQuote: '' };
}

export function areReadingFieldsEqual(
  left: ReadingDraftFields,
  right: ReadingDraftFields,
): boolean {
  return (
    left.title === right.title &&
    left.hypothesis === right.hypothesis &&
    left.confidence === right.confidence &&
    left.pendingQuote === right.pendingQuote &&
    left.evidence.length === right.evidence.length &&
    left.evidence.every((line, index) => line.id === right.evidence[index]?.id)
  );
}

/** Returns the evidence line for the pasted `pendingQuote`, or the message that refuses it. */
export function resolvePendingQuote(
  id: string,
  body: string,
  { pendingQuote, evidence }: ReadingDraftFields,
): { line: EvidenceInput } | QuoteRefusal {
  const span =
    findQuote(body, pendingQuote) ?? findQuote(body, pendingQuote.replace(VERSE_SLASHES, ' '));
  if (!span) {
    return {
      error: "This line isn't in the passage",
      hint: 'Capitals and punctuation must match.',
    };
  }
  if (span.end - span.start > MAX_LENGTH.quote) {
    return { error: formatLimitMessage('Quote', MAX_LENGTH.quote) };
  }
  if (hasEvidenceSpan(evidence, span)) {
    return { error: MESSAGE.duplicateEvidence };
  }
  return { line: createEvidence(id, body, span) };
}

/** Returns `items` with the item at `fromIndex` moved to `toIndex`, which is clamped. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(Math.max(toIndex, 0), 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
