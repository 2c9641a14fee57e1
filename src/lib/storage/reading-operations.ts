import { MAX_LENGTH } from '@/constants/limits';
import { getEvidenceSpan, hasEvidenceSpan } from '@/lib/evidence/evidence-line';
import { recheckEvidence } from '@/lib/evidence/recheck-evidence';
import type { Evidence, EvidenceInput, ReadingFields } from '@/lib/records';
import { assertNoFieldErrors } from '@/lib/validation/field-errors';
import { validateReadingFields } from '@/lib/validation/reading-fields';

import { loadBody } from './body-operations';
import { getReadingsKey } from './keys';
import { sortReadings } from './record-order';
import { readingSchema } from './schemas';
import { assertNotDeleted, type StoreContext } from './store-context';
import type { StoredReading } from './stored-records';
import { getNextTimestamps } from './timestamps';

export type CitationResult = 'added' | 'duplicate';

/** Differs from every real `bodyRevision`, so the evidence is rechecked once the body is read. */
const UNCHECKED_REVISION = 0;

function numberEvidence(readingId: string, lines: readonly EvidenceInput[]): Evidence[] {
  return lines.map((line, order) => ({ ...line, readingId, order }));
}

/** Commits `reading` with the other Readings of its text. The caller notifies the listeners. */
async function commitReading(
  { readings, texts, writer }: StoreContext,
  reading: StoredReading,
  isChecked: boolean,
): Promise<void> {
  const { id, textId } = reading;
  if (readings.isUnreadable(textId)) {
    throw new Error(`Readings of text "${textId}" are unreadable and must not be overwritten`);
  }
  const others = readings.getByText(textId).filter((other) => other.id !== id);
  const collection = {
    bodyRevision: isChecked ? texts.getRequired(textId).bodyRevision : UNCHECKED_REVISION,
    // One malformed Reading would make all the Readings of its text unreadable.
    readings: sortReadings([readingSchema.parse(reading), ...others]),
  };
  await writer.write(getReadingsKey(textId), collection);
  readings.setCollection(textId, collection);
}

export async function saveReading(
  context: StoreContext,
  id: string,
  textId: string,
  fields: ReadingFields,
): Promise<void> {
  assertNoFieldErrors(validateReadingFields(fields));
  assertNotDeleted(context, id);
  const previous = context.readings.get(id);
  if (previous && previous.textId !== textId) {
    throw new Error(`Reading "${id}" belongs to text "${previous.textId}", not "${textId}"`);
  }

  const body = await loadBody(context, context.texts.getRequired(textId));
  const lines = body === null ? fields.evidence : recheckEvidence(body, fields.evidence);
  const timestamps = getNextTimestamps(context.now(), previous);
  const reading: StoredReading = {
    id,
    textId,
    title: fields.title.trim(),
    hypothesis: fields.hypothesis.trim(),
    confidence: fields.confidence,
    evidence: numberEvidence(id, lines),
    ...timestamps,
    editedAt: timestamps.updatedAt,
  };

  await commitReading(context, reading, body !== null);
  context.writer.markObsolete(context.drafts.removeById(id));
  context.notifyListeners();
}

/** Appends `line` to a Reading, or puts it in the position of the line `replacedId`. */
export async function citeEvidence(
  context: StoreContext,
  readingId: string,
  line: EvidenceInput,
  replacedId: string | null,
): Promise<CitationResult> {
  if (line.quote.length === 0 || line.quote.length > MAX_LENGTH.quote) {
    throw new RangeError(`quote length is ${line.quote.length}; range is 1 to ${MAX_LENGTH.quote}`);
  }
  const { textId } = context.readings.getRequired(readingId);
  const body = await loadBody(context, context.texts.getRequired(textId));
  // Read again, because loadBody may have rechecked the evidence.
  const previous = context.readings.getRequired(readingId);
  const otherLines = previous.evidence.filter(({ id }) => id !== replacedId);
  if (replacedId !== null && otherLines.length === previous.evidence.length) {
    throw new Error(`Reading "${readingId}" has no evidence "${replacedId}"`);
  }

  const [newLine = line] = body === null ? [] : recheckEvidence(body, [line]);
  const isDuplicate =
    otherLines.some(({ id }) => id === newLine.id) ||
    (newLine.found && hasEvidenceSpan(otherLines, getEvidenceSpan(newLine)));
  if (isDuplicate) return 'duplicate';

  const lines =
    replacedId === null
      ? [...previous.evidence, newLine]
      : previous.evidence.map((other) => (other.id === replacedId ? newLine : other));
  const reading = {
    ...previous,
    evidence: numberEvidence(readingId, lines),
    ...getNextTimestamps(context.now(), previous),
  };

  await commitReading(context, reading, body !== null);
  context.drafts.invalidate(readingId);
  context.notifyListeners();
  return 'added';
}
