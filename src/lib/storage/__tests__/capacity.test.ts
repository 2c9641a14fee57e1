import { describe, expect, it } from 'vitest';

import { MAX_LENGTH } from '@/constants/limits';

import type { Store } from '../store';
import { MAX_VALUE_BYTES, writeValue } from '../stored-value';
import {
  createMemoryStorage,
  createReadingFields,
  createTextFields,
  getIds,
  getKeys,
  type MemoryStorage,
  openSampleLibrary,
  openStore,
  PLATFORMS,
  readBody,
  readLibrary,
} from './store-helpers';

function createFullBody(phrase: string, index: number): string {
  return `${index} `.padEnd(MAX_LENGTH.body, phrase);
}

function fillStorage(storage: MemoryStorage): void {
  storage.setCapacity(storage.getUsedBytes());
}

describe('value sizes', () => {
  it.each([
    { script: 'ASCII', phrase: 'It was a dark night. ', textCount: 100 },
    { script: 'a three-byte script', phrase: '暗い夜だった。', textCount: 100 },
    { script: 'characters that JSON escapes', phrase: '\u0001', textCount: 1 },
  ])('reopens $textCount full texts in $script on Android', async ({ phrase, textCount }) => {
    const storage = createMemoryStorage({}, 'android');
    const store = await openStore(storage);
    const bodies = Array.from({ length: textCount }, (_, index) => createFullBody(phrase, index));
    for (const [index, body] of bodies.entries()) {
      await store.saveText(`text-${index}`, createTextFields({ body }));
    }

    const reopenedStore = await openStore(storage);

    for (const [index, body] of bodies.entries()) {
      expect((await readBody(reopenedStore, `text-${index}`)) === body).toBe(true);
    }
  });

  it('writes a value of MAX_VALUE_BYTES and refuses one more byte', async () => {
    const storage = createMemoryStorage();
    // The two quotation marks of the JSON string take two bytes.
    const value = `${'語'.repeat(600_000)}${'a'.repeat(MAX_VALUE_BYTES - 1_800_002)}`;

    await writeValue(storage, 'a', value);
    await expect(writeValue(storage, 'b', `${value}a`)).rejects.toThrow('1900001 bytes');

    expect(getKeys(storage)).toEqual(['a']);
  });

  it('refuses a Reading that would make the Readings of its text unreadable', async () => {
    const { storage, store } = await openSampleLibrary();
    const anchor = { start: 0, prefix: '', suffix: '' };
    const line = { quote: '語'.repeat(1_000), anchor, paragraphIndex: null, found: false };
    const evidence = Array.from({ length: 700 }, (_, index) => ({ ...line, id: `${index}` }));

    await expect(
      store.saveReading('large', 'text-1', createReadingFields({ evidence })),
    ).rejects.toThrow('limit is 1900000');

    expect((await openStore(storage)).getReadings('text-1')).toHaveLength(2);
  });
});

describe.each(PLATFORMS)('full storage on %s', (platform) => {
  it.each<[string, (store: Store) => Promise<void>]>([
    ['saveText', (store) => store.saveText('text-1', createTextFields({ body: 'New.' }))],
    ['saveReading', (store) => store.saveReading('new', 'text-1', createReadingFields())],
    ['updateAppState', (store) => store.updateAppState({ onboardingDone: true })],
  ])('rejects %s and changes nothing', async (_, save) => {
    const { storage, store } = await openSampleLibrary(platform);
    const library = await readLibrary(store);
    fillStorage(storage);

    await expect(save(store)).rejects.toThrow('storage is full');

    expect(await readLibrary(store)).toEqual(library);
    expect(await readLibrary(await openStore(storage))).toEqual(library);
  });

  it.each<[string, (store: Store) => Promise<void>, string[]]>([
    ['deleteText', (store) => store.deleteText('text-1'), ['reading-3']],
    ['deleteReading', (store) => store.deleteReading('reading-1'), ['reading-3', 'reading-2']],
    ['clearReadings', (store) => store.clearReadings(), []],
    ['clearLibrary', (store) => store.clearLibrary(), []],
  ])('completes %s and keeps the reserved space', async (_, remove, expectedIds) => {
    const { storage, store } = await openSampleLibrary(platform);
    fillStorage(storage);

    await remove(store);

    expect(storage.getEntries().reservedSpace?.length).toBe(MAX_VALUE_BYTES);
    expect(getIds((await openStore(storage)).getAllReadings())).toEqual(expectedIds);
  });

  it('saves again after a delete has made room', async () => {
    const { storage, store } = await openSampleLibrary(platform);
    await store.saveText('large', createTextFields({ body: 'Night. '.repeat(2_000) }));
    fillStorage(storage);
    await store.deleteText('large');

    await expect(store.saveText('new', createTextFields())).resolves.toBeUndefined();
  });

  it.each<[string, (store: Store) => Promise<void>]>([
    ['saveText', (store) => store.saveText('new', createTextFields())],
    ['clearReadings', (store) => store.clearReadings()],
  ])('reserves space after %s when the open could not', async (_, operation) => {
    const storage = createMemoryStorage({}, platform);
    storage.setCapacity(5_000);
    const store = await openStore(storage);
    storage.setCapacity(Infinity);

    await operation(store);

    expect(getKeys(storage)).toContain('reservedSpace');
  });

  it('deletes when there never was room for the whole reserved space', async () => {
    const storage = createMemoryStorage({}, platform);
    storage.setCapacity(100_000);
    const store = await openStore(storage);
    await store.saveText('text-1', createTextFields());
    fillStorage(storage);

    await store.deleteText('text-1');

    expect(store.getTexts()).toEqual([]);
  });
});
