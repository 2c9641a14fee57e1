import { describe, expect, it } from 'vitest';

import { createStore, type Store } from '../store';
import { listInterruptions, runInterrupted } from './interruption-helpers';
import {
  BODY_WITHOUT_LAMP,
  createLine,
  createMemoryStorage,
  createReadingDraft,
  createReadingFields,
  createTextDraft,
  createTextFields,
  delayWrites,
  findUnreferencedKeys,
  type MemoryStorage,
  openSampleLibrary,
  openStore,
  type Platform,
  PLATFORMS,
  RAIN,
  readLibrary,
  scrollTo,
} from './store-helpers';

type Operation = (store: Store) => Promise<unknown>;

const RAIN_LINE = createLine('rain', RAIN);
const READING_FIELDS = createReadingFields({ title: 'Changed', evidence: [RAIN_LINE] });

const editBody: Operation = (store) =>
  store.saveText('text-1', createTextFields({ body: BODY_WITHOUT_LAMP }));

const ATOMIC_OPERATIONS: Record<string, Operation> = {
  'saveText, new': (store) => store.saveText('new-text', createTextFields()),
  'saveText, title': (store) => store.saveText('text-1', createTextFields({ title: 'Renamed' })),
  'saveText, body': editBody,
  deleteText: (store) => store.deleteText('text-1'),
  'saveReading, new': (store) => store.saveReading('new-reading', 'text-1', READING_FIELDS),
  'saveReading, first of its text': (store) => store.saveReading('first', 'text-3', READING_FIELDS),
  'saveReading, edit': (store) => store.saveReading('reading-1', 'text-1', READING_FIELDS),
  deleteReading: (store) => store.deleteReading('reading-1'),
  addEvidence: (store) => store.addEvidence('reading-1', RAIN_LINE),
  replaceEvidence: (store) => store.replaceEvidence('reading-1', 'lamp', RAIN_LINE),
  clearLibrary: (store) => store.clearLibrary(),
  updateAppState: (store) => store.updateAppState({ onboardingDone: true }),
  discardDraft: (store) => store.discardDraft('new-text'),
};

/** These resolve whether or not their write succeeded. */
const BEST_EFFORT_OPERATIONS: Record<string, Operation> = {
  saveDraft: (store) => store.saveDraft(createTextDraft('text-1', { body: 'Short.' })),
  saveScrollPosition: (store) => scrollTo(store, 'text-1', 30),
  loadBody: (store) => store.loadBody('text-1'),
};

/** Opens a library with every kind of key and draft. */
async function openFullLibrary(platform: Platform) {
  const { storage, store } = await openSampleLibrary(platform);
  await store.saveText('text-3', createTextFields());
  // `editBody` keeps this offset. A mapped one is not part of the commit; see scroll-position.test.
  await scrollTo(store, 'text-1', 5);
  await store.saveDraft(createTextDraft('new-text'));
  await store.saveDraft(createTextDraft('text-1', { body: 'Long. '.repeat(300) }));
  await store.saveDraft(createReadingDraft('new-reading', 'text-1'));
  await store.saveDraft(createReadingDraft('reading-1', 'text-1'));
  return { storage, store: await openStore(storage) };
}

async function reopenLibrary(storage: MemoryStorage) {
  const store = await openStore(storage);
  expect(store.getStatus()).toBe('open');
  expect(findUnreferencedKeys(storage, store)).toEqual([]);
  return readLibrary(store);
}

/** Yields the result of `operation` for each interruption, beside the old and the new library. */
async function* interruptEveryCall(platform: Platform, operation: Operation) {
  const reference = await openFullLibrary(platform);
  const oldLibrary = await reopenLibrary(reference.storage);
  const interruptions = await listInterruptions(reference.storage, () =>
    operation(reference.store),
  );
  const newLibrary = await reopenLibrary(reference.storage);
  expect(interruptions).not.toEqual([]);

  for (const interruption of interruptions) {
    const { storage, store } = await openFullLibrary(platform);
    const outcome = await runInterrupted(storage, interruption, () => operation(store));
    // A copy is reopened, so that the surviving store cannot repair anything first.
    const stored = await reopenLibrary(createMemoryStorage(storage.getEntries(), platform));
    const shown = outcome === 'killed' ? stored : await readLibrary(store);
    yield { label: JSON.stringify(interruption), outcome, oldLibrary, newLibrary, stored, shown };
  }
}

describe.each(PLATFORMS)('an interruption at every storage call on %s', (platform) => {
  it.each(Object.entries(ATOMIC_OPERATIONS))(
    'leaves the library that %s reported',
    async (_, operation) => {
      for await (const result of interruptEveryCall(platform, operation)) {
        const { label, outcome, oldLibrary, newLibrary, stored, shown } = result;
        const allowedLibraries = {
          resolved: [newLibrary],
          rejected: [oldLibrary],
          killed: [oldLibrary, newLibrary],
        };
        expect(newLibrary).not.toEqual(oldLibrary);
        expect(allowedLibraries[outcome], label).toContainEqual(stored);
        expect(shown, label).toEqual(stored);
      }
    },
  );

  it.each(Object.entries(BEST_EFFORT_OPERATIONS))(
    'never rejects %s, and leaves the old or the new library',
    async (_, operation) => {
      for await (const result of interruptEveryCall(platform, operation)) {
        expect(result.outcome, result.label).not.toBe('rejected');
        expect([result.oldLibrary, result.newLibrary], result.label).toContainEqual(result.stored);
      }
    },
  );

  it('leaves each text with all or none of its Readings after clearReadings', async () => {
    for await (const result of interruptEveryCall(platform, (store) => store.clearReadings())) {
      const { label, outcome, oldLibrary, newLibrary, stored, shown } = result;
      expect(outcome, label).not.toBe('resolved');
      oldLibrary.texts.forEach((oldText, index) => {
        expect([oldText, newLibrary.texts[index]], label).toContainEqual(stored.texts[index]);
      });
      expect(shown, label).toEqual(stored);
    }
  });

  it.each([
    { name: 'a first launch', getEntries: async () => ({}) },
    { name: 'the recovery from an unfinished save', getEntries: getUnfinishedSaveEntries },
  ])('does not change the result of $name', async ({ getEntries }) => {
    const entries = await getEntries();
    const reference = createMemoryStorage(entries, platform);
    const interruptions = await listInterruptions(reference, createStore(reference).open);
    const expectedLibrary = await reopenLibrary(reference);

    for (const interruption of interruptions) {
      const storage = createMemoryStorage(entries, platform);
      await runInterrupted(storage, interruption, createStore(storage).open);
      expect(await reopenLibrary(storage), JSON.stringify(interruption)).toEqual(expectedLibrary);
    }
  });
});

/** Returns the entries after an edit of text-1 of which only the body and commit were written. */
async function getUnfinishedSaveEntries(): Promise<Record<string, string>> {
  const { storage, store } = await openFullLibrary('android');
  storage.failCalls(
    ({ method, keys }) => method === 'multiRemove' || keys[0] === 'readings:text-1',
  );
  await editBody(store);
  return storage.getEntries();
}

describe('an open after an unfinished save', () => {
  it('has the evidence flags right before any body is requested', async () => {
    const store = await openStore(createMemoryStorage(await getUnfinishedSaveEntries()));

    expect(store.getReading('reading-1')?.evidence).toMatchObject([
      { found: false },
      { found: true, paragraphIndex: 0 },
    ]);
  });

  it('resolves after the write of the rechecked evidence', async () => {
    const storage = createMemoryStorage(await getUnfinishedSaveEntries());

    await openStore(delayWrites(storage));

    expect(storage.getEntries()['readings:text-1']).toContain('"bodyRevision":2');
  });

  it('rechecks the evidence once an unreadable body can be read', async () => {
    const storage = createMemoryStorage(await getUnfinishedSaveEntries());
    storage.makeUnreadable('body:text-1:2');
    const store = await openStore(storage);
    storage.clearFailures();

    await store.loadBody('text-1');

    expect(store.getReading('reading-1')?.evidence[0]?.found).toBe(false);
  });
});
