import { describe, expect, it } from 'vitest';

import { getSpan } from '../../passage/__tests__/fixtures';
import { estimateEvidenceOffset } from '../estimate-offset';
import { createEvidence, getEvidenceSpan, hasEvidenceSpan } from '../evidence-line';
import { recheckEvidence } from '../recheck-evidence';

const OPENING = 'The ferry left the harbor an hour before dawn.\n\n';
const QUOTE = 'Ida did not wave.';
const CLOSING = ' The gulls followed it as far as the light.';
const BODY = OPENING + QUOTE + CLOSING;
const SPAN = getSpan(BODY, QUOTE);
const LINE = createEvidence('line-1', BODY, SPAN);

describe('createEvidence', () => {
  it('quotes the span with its paragraph', () => {
    expect(LINE).toMatchObject({ id: 'line-1', quote: QUOTE, paragraphIndex: 1, found: true });
  });

  it('keeps the span', () => {
    expect(getEvidenceSpan(LINE)).toEqual(SPAN);
  });
});

describe('hasEvidenceSpan', () => {
  it.each([
    ['the same span', LINE, SPAN, true],
    ['another start', LINE, { ...SPAN, start: SPAN.start + 1 }, false],
    ['another end', LINE, { ...SPAN, end: SPAN.end - 1 }, false],
    ['a flagged line', { ...LINE, found: false }, SPAN, false],
  ])('for %s', (_name, line, span, expected) => {
    expect(hasEvidenceSpan([line], span)).toBe(expected);
  });
});

describe('recheckEvidence', () => {
  it('moves a line to its new offset and paragraph', () => {
    const body = `Preface.\n\n${BODY}`;

    const [line] = recheckEvidence(body, [LINE]);

    expect(line).toMatchObject({ anchor: { start: SPAN.start + 10 }, paragraphIndex: 2 });
  });

  it('takes the passage’s own text after a change of whitespace', () => {
    const [line] = recheckEvidence(BODY.replace('did not', 'did\r\nnot'), [LINE]);

    expect(line?.quote).toBe('Ida did\r\nnot wave.');
  });

  it('flags a deleted line and keeps its quote and anchor', () => {
    expect(recheckEvidence(OPENING, [LINE])).toEqual([
      { ...LINE, found: false, paragraphIndex: null },
    ]);
  });

  it('clears the flag when the words are restored', () => {
    expect(recheckEvidence(BODY, recheckEvidence(OPENING, [LINE]))).toEqual([LINE]);
  });

  it('returns to the chosen occurrence when an edit that removed it is undone', () => {
    const ending = '\n\nYears later, on another quay, Ida did not wave. She had no need to.';
    const line = createEvidence('line-1', BODY + ending, SPAN);
    const movedLines = recheckEvidence(BODY.replace('not wave', 'not call') + ending, [line]);
    expect(movedLines[0]?.paragraphIndex).toBe(2);

    expect(recheckEvidence(BODY + ending, movedLines)).toEqual([line]);
  });

  it('stays on its occurrence after edits on both of its sides, and then above it', () => {
    const body =
      'At the door, the raven said Nevermore.\n\nMuch later, the old woman whispers Nevermore to the cold and empty room.';
    const start = body.lastIndexOf('Nevermore');
    const line = createEvidence('line-1', body, { start, end: start + 'Nevermore'.length });
    const editedBody = body.replace('whispers Nevermore to', 'whispers: Nevermore! to');
    const prefacedBody = `${'A preface. '.repeat(10)}${editedBody}`;

    const [movedLine] = recheckEvidence(prefacedBody, recheckEvidence(editedBody, [line]));

    expect(movedLine?.anchor.start).toBe(prefacedBody.lastIndexOf('Nevermore'));
  });

  it('takes the new context when one side of the old one survives', () => {
    const [line] = recheckEvidence(`${OPENING}${QUOTE}\nNor did he.`, [LINE]);

    expect(line?.anchor.suffix).toBe('\nNor did he.');
  });

  it.each([
    ['a word that lost its hyphen', 'Ida con-\nsidered it.', 'Ida considered it.'],
    ['a word that kept its hyphen', 'A well-\r\nknown quay.', 'A well-known quay.'],
    ['a dash', 'She left—\nat last.', 'She left—at last.'],
  ])('follows Join lines across %s', (_name, wrappedQuote, joinedQuote) => {
    const span = { start: OPENING.length, end: OPENING.length + wrappedQuote.length };
    const line = createEvidence('line-1', OPENING + wrappedQuote, span);

    expect(recheckEvidence(OPENING + joinedQuote, [line])).toMatchObject([
      { quote: joinedQuote, found: true },
    ]);
  });

  it('keeps the other fields of a line', () => {
    expect(recheckEvidence(BODY, [{ ...LINE, order: 3 }])[0]?.order).toBe(3);
  });
});

describe('estimateEvidenceOffset', () => {
  const PADDING = '='.repeat(200);

  it.each([
    ['after the surviving prefix', `${PADDING}${OPENING}Gone.`, 200 + OPENING.length],
    ['after a prefix that moved up', OPENING.slice(5), OPENING.length - 5],
    ['at the surviving suffix', `${PADDING}${CLOSING}`, 200],
    ['at the nearer, earlier prefix', OPENING.slice(5) + PADDING + OPENING, OPENING.length - 5],
    ['at its last offset without context', PADDING, SPAN.start],
    ['at the end of a shorter body', 'Gone.', 5],
  ])('is %s', (_name, body, expected) => {
    expect(estimateEvidenceOffset(body, LINE)).toBe(expected);
  });

  it('takes a later prefix when it is nearer', () => {
    const line = { ...LINE, anchor: { ...LINE.anchor, start: 280 } };
    const body = OPENING + PADDING + OPENING;

    expect(estimateEvidenceOffset(body, line)).toBe(body.length);
  });

  it('ignores a context that is too short to identify', () => {
    const line = { ...LINE, anchor: { start: 2, prefix: '. ', suffix: '.' } };

    expect(estimateEvidenceOffset('Some other text. More.', line)).toBe(2);
  });
});
