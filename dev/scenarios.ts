import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import { APP_STATE_KEY } from '@/lib/storage/keys';

import { createLibraryEntries } from '../test/storage/library-entries';
import { createMemoryStorage, type MemoryStorage } from '../test/storage/memory-storage';
import { DRAFT_ENTRIES } from './samples/draft';
import { EDGE_CASE_TEXTS } from './samples/edge-cases';
import { createLargeLibrary } from './samples/large-library';
import { SAMPLE_TEXTS } from './samples/sample-library';

/** The sample library has evidence, so its reader is past the selection hint. */
function createSampleEntries(): Record<string, string> {
  const entries = createLibraryEntries(SAMPLE_TEXTS);
  const appState = { ...JSON.parse(entries[APP_STATE_KEY]!), hasSelectedSpan: true };
  return { ...entries, [APP_STATE_KEY]: JSON.stringify(appState) };
}

function createSampleStorage(configure?: (storage: MemoryStorage) => void): MemoryStorage {
  const storage = createMemoryStorage(createSampleEntries());
  configure?.(storage);
  return storage;
}

const SCENARIOS: Record<string, () => KeyValueStorage> = {
  sample: createSampleStorage,
  'first-launch': createMemoryStorage,
  empty: () => createMemoryStorage(createLibraryEntries([])),
  large: () => createMemoryStorage(createLibraryEntries(createLargeLibrary())),
  'edge-cases': () => createMemoryStorage(createLibraryEntries(EDGE_CASE_TEXTS)),
  'no-readings': () =>
    createMemoryStorage(
      createLibraryEntries(SAMPLE_TEXTS.map((text) => ({ ...text, readings: [] }))),
    ),
  draft: () => createMemoryStorage({ ...createSampleEntries(), ...DRAFT_ENTRIES }),
  // The editor never saves a blank body, so the passage of this text throws when it renders.
  'render-error': () =>
    createMemoryStorage(createLibraryEntries([{ id: 'blank', title: 'Blank body', body: '' }])),
  'failing-writes': () => createSampleStorage((storage) => storage.failWrites()),
  // Only the first read fails, so that Retry succeeds.
  'failing-open': () =>
    createSampleStorage((storage) => void storage.interrupt({ kind: 'reject', callIndex: 0 })),
  'stalled-open': () =>
    createSampleStorage((storage) => void storage.interrupt({ kind: 'kill', callIndex: 0 })),
  damaged: () =>
    createSampleStorage((storage) => {
      storage.makeUnreadable('body:ferry:1');
      storage.makeUnreadable('readings:orchard');
    }),
};

/** Returns the in-memory storage of the scenario `name`. Nothing in it outlives the process. */
export function createScenarioStorage(name: string): KeyValueStorage {
  const createStorage = SCENARIOS[name];
  if (!createStorage) {
    throw new Error(
      `unknown scenario "${name}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  return createStorage();
}
