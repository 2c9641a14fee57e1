import { describe, expect, it, vi } from 'vitest';

import type { Migration } from '../migrations';
import { textCollectionSchema } from '../schemas';
import { createStore } from '../store';
import { readRequiredValue, writeValue } from '../stored-value';
import { listInterruptions, runInterrupted } from './interruption-helpers';
import {
  createMemoryStorage,
  getKeys,
  openSampleLibrary,
  openStore,
  PLATFORMS,
  readLibrary,
} from './store-helpers';

function createTitleMigration(convertTitle: (title: string) => string): Migration {
  return async (storage) => {
    const collection = await readRequiredValue(storage, 'texts', textCollectionSchema);
    const texts = collection.texts.map((text) => ({ ...text, title: convertTitle(text.title) }));
    await writeValue(storage, 'texts', { ...collection, texts });
  };
}

// The second matches only what the first produces, so the result shows their order.
const migrations = [
  createTitleMigration((title) => title.toUpperCase()),
  createTitleMigration((title) => title.replace('THE ', '')),
];

describe('migrations', () => {
  it('run in order before the library opens', async () => {
    const { storage } = await openSampleLibrary();

    const store = await openStore(storage, { migrations });

    expect(store.getTexts().map(({ title }) => title)).toEqual(['DOOR', 'LAMP']);
    expect(store.getAppState().schemaVersion).toBe(3);
  });

  it('run only from the stored version on', async () => {
    const { storage } = await openSampleLibrary();
    const [first, second] = [vi.fn<Migration>(), vi.fn<Migration>()];
    await openStore(storage, { migrations: [first] });

    await openStore(storage, { migrations: [first, second] });

    expect([first.mock.calls.length, second.mock.calls.length]).toEqual([1, 1]);
  });

  it('do not run on a first launch', async () => {
    const migrate = vi.fn<Migration>();

    const store = await openStore(createMemoryStorage(), { migrations: [migrate] });

    expect(migrate).not.toHaveBeenCalled();
    expect(store.getAppState().schemaVersion).toBe(2);
  });

  it('keep what a migration writes to appState', async () => {
    const { storage, store } = await openSampleLibrary();
    const migrate: Migration = (target) =>
      writeValue(target, 'appState', { ...store.getAppState(), passageFontSize: 24 });

    const migratedStore = await openStore(storage, { migrations: [migrate] });

    expect(migratedStore.getAppState()).toMatchObject({ schemaVersion: 2, passageFontSize: 24 });
  });

  it('are followed by a new listing of the keys', async () => {
    const { storage } = await openSampleLibrary();
    const migrate: Migration = (target) => target.multiRemove(['readings:text-1']);

    const store = await openStore(storage, { migrations: [migrate] });

    expect(store.hasUnreadableReadings('text-1')).toBe(false);
  });

  it('fail the open and keep the version when one rejects', async () => {
    const { storage } = await openSampleLibrary();
    const entries = storage.getEntries();

    const store = await openStore(storage, { migrations: [() => Promise.reject(new Error())] });

    expect(store.getStatus()).toBe('failed');
    expect(storage.getEntries()).toEqual(entries);
  });

  it.each(PLATFORMS)('complete after an interruption at every call on %s', async (platform) => {
    const { storage: reference } = await openSampleLibrary(platform);
    const entries = reference.getEntries();
    const interruptions = await listInterruptions(
      reference,
      createStore(reference, { migrations }).open,
    );
    const expectedLibrary = await readLibrary(await openStore(reference, { migrations }));

    for (const interruption of interruptions) {
      const storage = createMemoryStorage(entries, platform);
      const store = createStore(storage, { migrations });
      const outcome = await runInterrupted(storage, interruption, store.open);
      // Retry runs in the same process, where iOS reads a failed write back.
      if (outcome !== 'killed') await store.open();

      const library = await readLibrary(await openStore(storage, { migrations }));
      expect(library, JSON.stringify(interruption)).toEqual(expectedLibrary);
      expect(getKeys(storage)).toEqual(getKeys(reference));
    }
  });
});
