import { createEvidence } from '@/lib/evidence/evidence-line';
import type {
  EvidenceInput,
  ReadingDraft,
  ReadingFields,
  TextDraft,
  TextFields,
} from '@/lib/records';

import { createMemoryStorage, type MemoryStorage } from '../../../../test/storage/memory-storage';
import type { Platform } from '../../../../test/storage/phone-disk';
import { createStore, type Store } from '../store';

export { createMemoryStorage, type MemoryStorage, type Platform };

export const PLATFORMS: Platform[] = ['android', 'ios'];
export const NOW = '2026-03-01T09:00:00.000Z';

export const LAMP = 'The lamp was lit.';
export const DOOR = 'Nobody came to the door.';
export const RAIN = 'Rain fell all night.';
export const BODY = [LAMP, DOOR, RAIN].join('\n\n');
export const BODY_WITHOUT_LAMP = [DOOR, RAIN].join('\n\n');

export function createTextFields(overrides: Partial<TextFields> = {}): TextFields {
  return { title: 'The Lamp', author: 'A. Vane', body: BODY, ...overrides };
}

export function createLine(id: string, quote: string, body = BODY): EvidenceInput {
  const start = body.indexOf(quote);
  return createEvidence(id, body, { start, end: start + quote.length });
}

export function createReadingFields(overrides: Partial<ReadingFields> = {}): ReadingFields {
  return { title: 'Waiting', hypothesis: 'She waits.', confidence: 50, evidence: [], ...overrides };
}

export function createTextDraft(id: string, overrides: Partial<TextFields> = {}): TextDraft {
  return { kind: 'text', id, fields: createTextFields({ title: 'Unsaved', ...overrides }) };
}

export function createReadingDraft(
  id: string,
  textId: string,
  evidence: readonly EvidenceInput[] = [],
): ReadingDraft {
  const fields = { ...createReadingFields({ title: 'Unsaved', evidence }), pendingQuote: '' };
  return { kind: 'reading', id, textId, fields };
}

/** Starts a new process on `storage`. The clock stands still unless `options` has another. */
export async function openStore(
  storage: MemoryStorage,
  options: Parameters<typeof createStore>[1] = {},
): Promise<Store> {
  storage.restart();
  const store = createStore(storage, { now: () => new Date(NOW), ...options });
  await store.open();
  return store;
}

/** Opens a library in which text-1 has reading-1 and reading-2, and text-2 has reading-3. */
export async function openSampleLibrary(platform?: Platform) {
  const storage = createMemoryStorage({}, platform);
  const seedStore = await openStore(storage);
  await seedStore.saveText('text-1', createTextFields());
  await seedStore.saveText('text-2', createTextFields({ title: 'The Door' }));
  const evidence = [createLine('lamp', LAMP), createLine('door', DOOR)];
  await seedStore.saveReading('reading-1', 'text-1', createReadingFields({ evidence }));
  await seedStore.saveReading('reading-2', 'text-1', createReadingFields({ confidence: 30 }));
  await seedStore.saveReading('reading-3', 'text-2', createReadingFields({ confidence: 90 }));
  return { storage, store: await openStore(storage) };
}

export function getIds(records: readonly { readonly id: string }[] | undefined): string[] {
  return (records ?? []).map(({ id }) => id);
}

export function getKeys(storage: MemoryStorage): string[] {
  return Object.keys(storage.getEntries()).sort();
}

export function failRemovals(storage: MemoryStorage): void {
  storage.failCalls(({ method }) => method === 'multiRemove');
}

/** Returns `storage` with a `setItem` that takes effect in a later task, as on a phone. */
export function delayWrites(storage: MemoryStorage): MemoryStorage {
  return {
    ...storage,
    async setItem(key, value) {
      await new Promise((resolve) => setTimeout(resolve));
      await storage.setItem(key, value);
    },
  };
}

export function scrollTo(store: Store, textId: string, offset: number): Promise<void> {
  store.setScrollPosition(textId, offset);
  return store.saveScrollPosition(textId);
}

export async function readBody(store: Store, textId: string): Promise<string | null> {
  await store.loadBody(textId);
  const state = store.getBodyState(textId);
  return state.status === 'ready' ? state.body : null;
}

/** Returns everything that the reader can see in `store`. */
export async function readLibrary(store: Store) {
  const texts = [];
  for (const { bodyRevision, ...text } of store.getTexts()) {
    const body = await readBody(store, text.id);
    const scrollPosition = store.getScrollPosition(text.id);
    texts.push({ ...text, body, scrollPosition, readings: store.getReadings(text.id) });
  }
  return { appState: store.getAppState(), texts, drafts: store.getDrafts() };
}

/** Returns the keys of `storage` that nothing in `store` references. */
export function findUnreferencedKeys(storage: MemoryStorage, store: Store): string[] {
  const referencedKeys = [
    'appState',
    'texts',
    'reservedSpace',
    ...store
      .getTexts()
      .flatMap(({ id, bodyRevision }) => [
        `body:${id}:${bodyRevision}`,
        `readings:${id}`,
        `scrollPosition:${id}`,
      ]),
    ...store.getDrafts().map(({ kind, id }) => `${kind}Draft:${id}`),
  ];
  return getKeys(storage).filter((key) => !referencedKeys.includes(key));
}
