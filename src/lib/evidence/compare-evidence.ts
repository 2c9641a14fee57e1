import { groupBy } from '../analysis/group-by';
import type { Evidence } from '../records';
import { doSpansOverlap, type Span } from '../text/span';
import { getEvidenceSpan } from './evidence-line';

export type ComparisonSide = 'A' | 'B';

export interface ComparisonLine {
  readonly evidence: Evidence;
  /** Both sides when the two Readings quote the same span. */
  readonly sides: ComparisonSide[];
}

export interface ComparisonRow {
  readonly lines: ComparisonLine[];
  readonly isShared: boolean;
}

interface Citation extends Span {
  readonly evidence: Evidence;
  readonly side: ComparisonSide;
}

function createCitations(evidence: readonly Evidence[], side: ComparisonSide): Citation[] {
  return evidence.map((line) => ({ ...getEvidenceSpan(line), evidence: line, side }));
}

/** Equal for two citations of the same words at the same offset. */
function getQuoteKey({ start, evidence }: Citation): string {
  return `${start}:${evidence.quote}`;
}

/** Links each citation to those of the other side that it overlaps, and returns the components. */
function groupOverlapping(citations: readonly Citation[]): Citation[][] {
  const ungrouped = new Set(citations);
  const groups: Citation[][] = [];
  for (const first of citations) {
    if (!ungrouped.delete(first)) continue;
    const group = [first];
    for (let index = 0; index < group.length; index++) {
      const member = group[index]!;
      for (const other of citations) {
        if (other.start >= member.end) break;
        const isLinked = other.side !== member.side && doSpansOverlap(member, other);
        if (isLinked && ungrouped.delete(other)) group.push(other);
      }
    }
    groups.push(group.sort(compareSpans));
  }
  return groups;
}

function compareSpans(left: Span, right: Span): number {
  return left.start - right.start || left.end - right.end;
}

function getSides(citations: readonly Citation[]): ComparisonSide[] {
  return [...new Set(citations.map(({ side }) => side))].sort();
}

function createRow(citations: readonly Citation[]): ComparisonRow {
  return {
    lines: Array.from(groupBy(citations, getQuoteKey).values(), (identical) => ({
      evidence: identical[0]!.evidence,
      sides: getSides(identical),
    })),
    isShared: getSides(citations).length > 1,
  };
}

/**
 * Returns the evidence of two Readings in passage order, with flagged lines last. Spans of the two
 * that overlap form one shared row; a flagged line is shared only if both have it unchanged.
 */
export function compareEvidence(
  evidenceA: readonly Evidence[],
  evidenceB: readonly Evidence[],
): ComparisonRow[] {
  const citations = [...createCitations(evidenceA, 'A'), ...createCitations(evidenceB, 'B')].sort(
    compareSpans,
  );
  const found = citations.filter(({ evidence }) => evidence.found);
  const flagged = citations.filter(({ evidence }) => !evidence.found);
  return [...groupOverlapping(found), ...groupBy(flagged, getQuoteKey).values()].map(createRow);
}
