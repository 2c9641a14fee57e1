import { describe, expect, it } from 'vitest';

// Frozen: phones hold these values, so a failure here calls for a migration, not a new fixture.
import entries from '../../../../test/fixtures/schema-version-1.json';
import { createMemoryStorage, openStore, readLibrary } from './store-helpers';

const DOOR_LINE = {
  id: 'door',
  quote: 'came to the door.',
  anchor: {
    start: 44,
    prefix: 's dark.\n\n“Nobody,” said Élise, “',
    suffix: '”\n\nRain fell all night.',
  },
  paragraphIndex: 1,
  found: true,
};

async function openFixture() {
  return readLibrary(await openStore(createMemoryStorage(entries)));
}

describe('a library of schema version 1', () => {
  it('opens with its app state', async () => {
    expect((await openFixture()).appState).toMatchObject({
      onboardingDone: true,
      passageFontSize: 22,
      hasSelectedSpan: true,
    });
  });

  it('opens with its texts, bodies and scroll positions', async () => {
    expect((await openFixture()).texts).toMatchObject([
      {
        id: 'text-1',
        title: 'The Lamp',
        author: 'Élise Vane',
        wordCount: 15,
        excerpt:
          'The house was dark. “Nobody,” said Élise, “came to the door.” Rain fell all night.',
        body: 'The house was dark.\n\n“Nobody,” said Élise, “came to the door.”\n\nRain fell all night.',
        scrollPosition: 21,
        createdAt: '2026-03-01T09:01:00.000Z',
        updatedAt: '2026-03-01T09:05:00.000Z',
      },
      { id: 'text-2', title: '夜', author: '', body: '暗い夜だった。\r\n🌙', scrollPosition: 0 },
    ]);
  });

  it('opens with its Readings and evidence', async () => {
    expect((await openFixture()).texts.flatMap(({ readings }) => readings)).toMatchObject([
      {
        id: 'reading-1',
        textId: 'text-1',
        title: 'Waiting',
        hypothesis: 'She waits for someone.',
        confidence: 70,
        evidence: [
          { id: 'lamp', quote: 'The lamp was lit.', order: 0, paragraphIndex: null, found: false },
          { ...DOOR_LINE, readingId: 'reading-1', order: 1 },
          { id: 'rain', quote: 'Rain fell all night.', order: 2, paragraphIndex: 2, found: true },
        ],
        createdAt: '2026-03-01T09:03:00.000Z',
        updatedAt: '2026-03-01T09:06:00.000Z',
      },
      { id: 'reading-2', title: 'Relief', confidence: 0, evidence: [] },
    ]);
  });

  it('opens with its drafts', async () => {
    expect((await openFixture()).drafts).toMatchObject([
      {
        kind: 'reading',
        id: 'reading-1',
        textId: 'text-1',
        fields: { title: 'Still waiting', confidence: 80, evidence: [DOOR_LINE, { id: 'rain' }] },
      },
      {
        kind: 'reading',
        id: 'reading-3',
        textId: 'text-2',
        fields: { title: 'Moon', hypothesis: '', confidence: null, pendingQuote: '暗い' },
      },
      { kind: 'text', id: 'text-2', fields: { title: 'Night', body: '暗い夜だった。' } },
      { kind: 'text', id: 'text-3', fields: { title: '', body: 'An unfinished passage' } },
    ]);
  });
});
