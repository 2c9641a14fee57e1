import { describe, expect, it } from 'vitest';

import { buildPassage } from '../../passage/build-passage';
import type { EvidenceInput, Reading } from '../../records';
import {
  countFlaggedLines,
  findCitingReadings,
  getAllEvidence,
  getCitedParagraphs,
} from '../citations';
import { createEvidence } from '../evidence-line';

const BODY = 'It was a dark night.';
const FOUND_LINE = createEvidence('found', BODY, { start: 9, end: 13 });
const FLAGGED_LINE = { ...FOUND_LINE, id: 'flagged', found: false, paragraphIndex: null };

function createReading(id: string, line: EvidenceInput): Reading {
  const evidence = [{ ...line, readingId: id, order: 0 }];
  return {
    id,
    textId: 'text',
    title: id,
    hypothesis: id,
    confidence: 50,
    evidence,
    createdAt: '',
    updatedAt: '',
  };
}

const READINGS = [createReading('first', FOUND_LINE), createReading('second', FLAGGED_LINE)];

describe('findCitingReadings', () => {
  it('returns the Readings with a found line that overlaps the span', () => {
    expect(findCitingReadings(READINGS, { start: 12, end: 19 })).toEqual([READINGS[0]]);
  });

  it('ignores a line that only touches the span', () => {
    expect(findCitingReadings(READINGS, { start: 13, end: 19 })).toEqual([]);
  });
});

describe('countFlaggedLines', () => {
  it('counts across Readings', () => {
    expect(
      countFlaggedLines(getAllEvidence([...READINGS, createReading('third', FLAGGED_LINE)])),
    ).toBe(2);
  });
});

describe('getCitedParagraphs', () => {
  it('includes every paragraph that a span crosses', () => {
    const passage = buildPassage('a\n\nb\n\nc\n\nd\n\ne');

    expect([...getCitedParagraphs(passage, [{ start: 3, end: 10 }])]).toEqual([1, 2, 3]);
  });
});
