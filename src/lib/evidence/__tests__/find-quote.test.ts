import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getSpan, PROPERTY_OPTIONS, unicodeText } from '../../passage/__tests__/fixtures';
import { findQuote } from '../find-quote';
import { createQuoteAnchor } from '../quote-anchor';

describe('findQuote for a pasted quote', () => {
  it.each([
    ['ignores quote style and no-break spaces', 'He said “It’s\u00a0late.”', `"It's late."`, 8, 20],
    ['ignores enclosing quotation marks', 'It was a dark night indeed.', '“a dark night”', 7, 19],
    ['ignores enclosing guillemets and their spaces', 'Il fait nuit.', '« fait nuit »', 3, 12],
    ['keeps enclosing marks that the body has', 'go, “go”', '"go"', 4, 8],
    ['matches typed dashes and ellipses', 'Wait—go… now', 'Wait--go...', 0, 8],
    ['matches ligatures and soft hyphens', 'A ﬂower in sha\u00addow.', 'flower in shadow', 2, 18],
    ['widens a match to a whole ligature', 'A ﬂower.', 'lower', 2, 7],
    ['matches decomposed accents', 'Un e\u0301clair passe.', 'éclair', 3, 10],
    ['leaves out a byte order mark', '\ufeffOnce more.', 'Once', 1, 5],
    ['prefers a whole-word match', 'The heart of art.', 'art', 13, 16],
    ['sees no word boundary at a soft hyphen', 'he\u00adart art', 'art', 7, 10],
    ['finds a whole-word match that overlaps another', 'ha a a', 'a a', 3, 6],
    ['falls back to the first partial match', 'The heart departs.', 'art', 6, 9],
    ['skips a match that would lose its mark', 'aq\u0301aqa', 'q', 4, 5],
    ['reads regular-expression syntax as text', 'Cost (a+b)*? more', '(a+b)*?', 5, 12],
  ])('%s', (_name, body, quote, start, end) => {
    expect(findQuote(body, quote)).toEqual({ start, end, paragraphIndex: 0 });
  });

  it.each([
    ['a different letter case', 'It was a dark night.', 'A Dark Night'],
    ['a missing accent', 'Un cafe\u0301.', 'cafe'],
    ['a mark without its letter', 'q\u0301', '\u0301'],
    ['half a surrogate pair', '😀', '\ud83d'],
    ['a hyphen for a dash', 'Wait—go', 'Wait-go'],
    ['two enclosing pairs', 'a dark night', '“‘dark’”'],
    ['an unpaired quotation mark', 'a dark night', '“dark'],
    ['a blank quote', 'It was a dark night.', '  '],
    ['empty quotation marks', 'It was a dark night.', '“”'],
  ])('rejects %s', (_name, body, quote) => {
    expect(findQuote(body, quote)).toBeNull();
  });

  it('ignores line wraps and runs of spaces', () => {
    const match = findQuote('One.\r\n\r\nIt was a dark\r\n  night.', '  a dark night ');

    expect(match).toEqual({ start: 15, end: 30, paragraphIndex: 1 });
  });

  it('gives the paragraph in which a quote across paragraphs starts', () => {
    const match = findQuote('First.\n\nShe left.\n\nHe stayed.', 'She left. He stayed.');

    expect(match).toEqual({ start: 8, end: 29, paragraphIndex: 1 });
  });

  it('returns null or a span inside the body for any input', () => {
    const property = fc.property(unicodeText, fc.nat(40), fc.nat(8), (body, start, length) => {
      const match = findQuote(body, body.slice(start, start + length));
      return !match || (match.start >= 0 && match.start < match.end && match.end <= body.length);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('findQuote with an anchor', () => {
  const REFRAINS = 'The door shut. No more.\n\nThe lamp died. No more.';
  const SECOND_REFRAIN = createQuoteAnchor(REFRAINS, 40, 48);

  it('stays on the chosen occurrence', () => {
    const body = 'Run.\n\nRun. Run.';

    const match = findQuote(body, 'Run.', createQuoteAnchor(body, 11, 15));

    expect(match).toEqual({ start: 11, end: 15, paragraphIndex: 1 });
  });

  it('follows a refrain through an edit above it', () => {
    const body = `A new opening stanza stands here now.\n\n${REFRAINS}`;

    const match = findQuote(body, 'No more.', SECOND_REFRAIN);

    expect(match).toEqual({ start: 79, end: 87, paragraphIndex: 2 });
  });

  it('prefers context to another occurrence at the same offset', () => {
    const body = `${'x'.repeat(24)} ${REFRAINS}`;

    expect(findQuote(body, 'No more.', SECOND_REFRAIN)?.start).toBe(65);
  });

  it.each([5_000, 50_000])('prefers context %i characters away to a near match', (distance) => {
    const body = `No more. ${'x'.repeat(distance)}${REFRAINS}`;

    expect(findQuote(body, 'No more.', SECOND_REFRAIN)?.end).toBe(body.length);
  });

  it.each([
    ['the nearer of two equal matches', 5, 8],
    ['the earlier of two equally near matches', 4, 0],
  ])('takes %s', (_name, start, expectedStart) => {
    const match = findQuote('go then go', 'go', { start, prefix: '#', suffix: '#' });

    expect(match?.start).toBe(expectedStart);
  });

  it('finds a quote after the body became shorter than its offset', () => {
    const anchor = { ...SECOND_REFRAIN, start: 90_000 };

    expect(findQuote('No more.', 'No more.', anchor)?.start).toBe(0);
  });

  it('trims a quote that was anchored with its spaces', () => {
    const match = findQuote('a dark night', ' dark ', createQuoteAnchor('a dark night', 1, 7));

    expect(match).toMatchObject({ start: 2, end: 6 });
  });

  it.each([
    ['similar text', 'Ann wept softly. Ben wept softly.', 'Ann wept softly.', 'Ben wept softly.'],
    ['the same words without their quotation marks', 'He said “go”', '“go”', 'He said go'],
    ['a letter that has gained a mark', 'Iraq', 'Iraq', 'Iraq\u0301'],
    ['anything from an empty quote', 'Run.', '', 'Run.'],
  ])('does not move to %s', (_name, originalBody, quote, editedBody) => {
    const { start, end } = getSpan(originalBody, quote);

    expect(findQuote(editedBody, quote, createQuoteAnchor(originalBody, start, end))).toBeNull();
  });
});

describe('createQuoteAnchor', () => {
  it('keeps 32 code units on each side', () => {
    const anchor = createQuoteAnchor(`${'a'.repeat(40)}X${'b'.repeat(40)}`, 40, 41);

    expect(anchor).toEqual({ start: 40, prefix: 'a'.repeat(32), suffix: 'b'.repeat(32) });
  });

  it('stops at the ends of the body', () => {
    expect(createQuoteAnchor('aXb', 1, 2)).toEqual({ start: 1, prefix: 'a', suffix: 'b' });
  });
});
