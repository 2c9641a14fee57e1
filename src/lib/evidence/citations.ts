import type { Passage } from '../passage/build-passage';
import { locateSpan } from '../passage/locate-span';
import type { EvidenceInput, Reading } from '../records';
import { doSpansOverlap, type Span } from '../text/span';
import { getEvidenceSpan } from './evidence-line';

/** Returns the spans of the lines that are in the current text. */
export function getFoundSpans(evidence: readonly EvidenceInput[]): Span[] {
  return evidence.filter(({ found }) => found).map(getEvidenceSpan);
}

/** Returns the Readings that quote any part of `span`. */
export function findCitingReadings(readings: readonly Reading[], span: Span): Reading[] {
  return readings.filter(({ evidence }) =>
    getFoundSpans(evidence).some((quotedSpan) => doSpansOverlap(quotedSpan, span)),
  );
}

export function getAllEvidence(readings: readonly Reading[]) {
  return readings.flatMap(({ evidence }) => evidence);
}

export function countFlaggedLines(evidence: readonly EvidenceInput[]): number {
  return evidence.filter(({ found }) => !found).length;
}

/** Returns the index of every paragraph that one of `spans` touches. */
export function getCitedParagraphs(passage: Passage, spans: readonly Span[]): Set<number> {
  const paragraphIndexes = new Set<number>();
  for (const span of spans) {
    const { firstParagraphIndex, lastParagraphIndex } = locateSpan(passage, span);
    for (let index = firstParagraphIndex; index <= lastParagraphIndex; index++) {
      paragraphIndexes.add(index);
    }
  }
  return paragraphIndexes;
}
