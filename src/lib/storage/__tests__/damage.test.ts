import { describe, expect, it } from 'vitest';

import {
  BODY,
  createLine,
  createMemoryStorage,
  createReadingDraft,
  createReadingFields,
  createTextDraft,
  createTextFields,
  getIds,
  getKeys,
  openSampleLibrary,
  openStore,
  type Platform,
  RAIN,
  readBody,
  scrollTo,
} from './store-helpers';

interface Damage {
  readonly name: string;
  readonly platform: Platform;
  /** Replaces the stored value. Without it, the value is intact but unreadable. */
  readonly value?: string;
}

const DAMAGES: Damage[] = [
  { name: 'invalid JSON', platform: 'android', value: '{"texts":[{"id":' },
  { name: 'an empty value', platform: 'android', value: '' },
  { name: 'JSON null', platform: 'android', value: 'null' },
  { name: 'a wrong shape', platform: 'android', value: '{"texts":[7],"readings":[7],"draft":7}' },
  { name: 'a rejected read', platform: 'android' },
  { name: 'a value reported as missing', platform: 'ios' },
];

async function getIntactEntries(): Promise<Record<string, string>> {
  const { storage, store } = await openSampleLibrary();
  await scrollTo(store, 'text-1', 19);
  await store.saveDraft(createReadingDraft('reading-1', 'text-1'));
  await store.saveDraft(createTextDraft('text-2'));
  return storage.getEntries();
}

async function openDamaged(key: string, { platform, value }: Damage) {
  const entries = await getIntactEntries();
  expect(entries).toHaveProperty([key]);
  if (value !== undefined) entries[key] = value;
  const storage = createMemoryStorage(entries, platform);
  if (value === undefined) storage.makeUnreadable(key);
  return { entries, storage, store: await openStore(storage) };
}

describe.each(DAMAGES)('$name', (damage) => {
  it.each([
    'appState',
    'texts',
    'body:text-1:1',
    'readings:text-1',
    'scrollPosition:text-1',
    'textDraft:text-2',
    'readingDraft:reading-1',
    'reservedSpace',
  ])('in %s leaves every stored value untouched', async (key) => {
    const { entries, storage, store } = await openDamaged(key, damage);

    await store.loadBody('text-1');

    expect(storage.getEntries()).toEqual(entries);
  });

  it.each(['appState', 'texts'])('in %s fails the open', async (key) => {
    const { store } = await openDamaged(key, damage);

    expect(store.getStatus()).toBe('failed');
  });

  it('in a body affects that body only', async () => {
    const { store } = await openDamaged('body:text-1:1', damage);

    await store.loadBody('text-1');

    expect(store.getBodyState('text-1')).toEqual({ status: 'unreadable' });
    expect(store.getReading('reading-1')?.evidence).toHaveLength(2);
    expect(await readBody(store, 'text-2')).toBe(BODY);
  });

  it('in a body still lets a Reading of that text be saved', async () => {
    const { store } = await openDamaged('body:text-1:1', damage);
    const evidence = [createLine('rain', RAIN)];

    await store.saveReading('reading-1', 'text-1', createReadingFields({ evidence }));

    expect(store.getReading('reading-1')?.evidence).toMatchObject(evidence);
  });

  it.each(['body:text-1:1', 'readings:text-1'])(
    'in %s still lets the text be deleted',
    async (key) => {
      const { storage, store } = await openDamaged(key, damage);

      await store.deleteText('text-1');

      expect(getKeys(storage).filter((storedKey) => /text-1|reading-1/.test(storedKey))).toEqual(
        [],
      );
      expect(store.getUnreadableReadingsCount()).toBe(0);
    },
  );

  it('in Readings affects the Readings of that text only', async () => {
    const { store } = await openDamaged('readings:text-1', damage);

    expect(['text-1', 'text-2'].map(store.hasUnreadableReadings)).toEqual([true, false]);
    expect(store.getUnreadableReadingsCount()).toBe(1);
    expect(getIds(store.getAllReadings())).toEqual(['reading-3']);
    expect(getIds(store.getDrafts())).toEqual(['text-2']);
  });

  it('in Readings is not overwritten by a new Reading or a text edit', async () => {
    const { entries, storage, store } = await openDamaged('readings:text-1', damage);

    await store.saveText('text-1', createTextFields({ body: 'New.' }));
    await expect(store.saveReading('new', 'text-1', createReadingFields())).rejects.toThrow(
      'unreadable',
    );

    expect(storage.getEntries()['readings:text-1']).toBe(entries['readings:text-1']);
  });

  it('in Readings is removed by clearReadings', async () => {
    const { storage, store } = await openDamaged('readings:text-1', damage);

    await store.clearReadings();

    expect(store.getUnreadableReadingsCount()).toBe(0);
    expect(getKeys(storage)).not.toContain('readings:text-1');
  });

  it('in a scroll position opens the text at its start', async () => {
    const { store } = await openDamaged('scrollPosition:text-1', damage);

    expect(await readBody(store, 'text-1')).toBe(BODY);
    expect(store.getScrollPosition('text-1')).toBe(0);
  });

  it('in the draft of a Reading is removed with the text', async () => {
    const { storage, store } = await openDamaged('readingDraft:reading-1', damage);

    await store.deleteText('text-1');

    expect(getKeys(storage)).not.toContain('readingDraft:reading-1');
  });

  it('in a draft hides that draft only', async () => {
    const { store } = await openDamaged('textDraft:text-2', damage);

    expect(getIds(store.getDrafts())).toEqual(['reading-1']);
  });
});

describe('an unusable library', () => {
  it.each(['appState', 'texts'])(
    'fails the open when %s is gone, and changes nothing',
    async (key) => {
      const entries = await getIntactEntries();
      delete entries[key];
      const storage = createMemoryStorage(entries, 'ios');

      expect((await openStore(storage)).getStatus()).toBe('failed');
      expect(storage.getEntries()).toEqual(entries);
    },
  );

  it.each([2, 0, 1.5])(
    'fails the open on schemaVersion %d, and changes nothing',
    async (version) => {
      const entries = await getIntactEntries();
      entries.appState = entries.appState!.replace(
        '"schemaVersion":1',
        `"schemaVersion":${version}`,
      );
      const storage = createMemoryStorage(entries);

      expect((await openStore(storage)).getStatus()).toBe('failed');
      expect(storage.getEntries()).toEqual(entries);
    },
  );
});
