import { describe, expect, it } from 'vitest';

import { MAX_CACHED_BODY_COUNT } from '../body-cache';
import {
  BODY,
  BODY_WITHOUT_LAMP,
  createMemoryStorage,
  createTextFields,
  delayWrites,
  getIds,
  getKeys,
  NOW,
  openSampleLibrary,
  openStore,
  readBody,
  scrollTo,
} from './store-helpers';

describe('saveText', () => {
  it('trims the title and author, and derives the summary', async () => {
    const store = await openStore(createMemoryStorage());

    await store.saveText('text-1', { title: ' Draft 3 ', author: ' Me ', body: 'It was\ndark.' });

    expect(store.getText('text-1')).toEqual({
      id: 'text-1',
      title: 'Draft 3',
      author: 'Me',
      wordCount: 3,
      excerpt: 'It was dark.',
      bodyRevision: 1,
      createdAt: NOW,
      updatedAt: NOW,
    });
  });

  it('stores the body exactly as entered', async () => {
    const { storage, store } = await openSampleLibrary();
    const body = '\ufeff  a\r\n\u0000b \ud83d \n';

    await store.saveText('text-1', createTextFields({ body }));

    expect(await readBody(await openStore(storage), 'text-1')).toBe(body);
  });

  it('makes one record of a double tap', async () => {
    const store = await openStore(createMemoryStorage());

    await Promise.all([1, 2].map(() => store.saveText('text-1', createTextFields())));

    expect(store.getTexts()).toHaveLength(1);
  });

  it('moves an edited text to the front', async () => {
    const { store } = await openSampleLibrary();

    await store.saveText('text-1', createTextFields());

    expect(getIds(store.getTexts())).toEqual(['text-1', 'text-2']);
  });

  it.each([
    { clock: NOW, expected: '2026-03-01T09:00:00.001Z' },
    { clock: '2020-01-01T00:00:00.000Z', expected: '2026-03-01T09:00:00.001Z' },
    { clock: '2027-01-01T00:00:00.000Z', expected: '2027-01-01T00:00:00.000Z' },
  ])('advances updatedAt to $expected when the clock reads $clock', async ({ clock, expected }) => {
    const { storage } = await openSampleLibrary();
    const store = await openStore(storage, { now: () => new Date(clock) });

    await store.saveText('text-1', createTextFields());

    expect(store.getText('text-1')).toMatchObject({ createdAt: NOW, updatedAt: expected });
  });

  it('keeps the body revision when only the title changes', async () => {
    const { store } = await openSampleLibrary();

    await store.saveText('text-1', createTextFields({ title: 'Renamed' }));

    expect(store.getText('text-1')?.bodyRevision).toBe(1);
  });

  it('does not write the body when only the title changes', async () => {
    const { storage, store } = await openSampleLibrary();
    await store.loadBody('text-1');
    const callCount = storage.getCalls().length;

    await store.saveText('text-1', createTextFields({ title: 'Renamed' }));

    expect(storage.getCalls().slice(callCount)).toEqual([{ method: 'setItem', keys: ['texts'] }]);
  });

  it('publishes the summary, body and evidence flags in one notification', async () => {
    const { store } = await openSampleLibrary();
    await store.loadBody('text-1');
    const snapshots: unknown[] = [];
    store.subscribe(() =>
      snapshots.push([
        store.getText('text-1')?.bodyRevision,
        store.getBodyState('text-1'),
        store.getReading('reading-1')?.evidence.map(({ found }) => found),
      ]),
    );

    await store.saveText('text-1', createTextFields({ body: BODY_WITHOUT_LAMP }));

    expect(snapshots).toEqual([[2, { status: 'ready', body: BODY_WITHOUT_LAMP }, [false, true]]]);
  });

  it('stores the rechecked evidence, so that the next open reads no body', async () => {
    const { storage, store } = await openSampleLibrary();

    await store.saveText('text-1', createTextFields({ body: BODY_WITHOUT_LAMP }));

    expect((await openStore(storage)).getBodyState('text-1').status).toBe('loading');
  });

  it('resolves after the write of the rechecked evidence', async () => {
    const { storage } = await openSampleLibrary();
    const store = await openStore(delayWrites(storage));

    await store.saveText('text-1', createTextFields({ body: BODY_WITHOUT_LAMP }));

    expect(storage.getEntries()['readings:text-1']).toContain('"bodyRevision":2');
  });

  it('clears a flag when the words are restored', async () => {
    const { store } = await openSampleLibrary();
    const evidence = store.getReading('reading-1')?.evidence;
    await store.saveText('text-1', createTextFields({ body: BODY_WITHOUT_LAMP }));

    await store.saveText('text-1', createTextFields());

    expect(store.getReading('reading-1')?.evidence).toEqual(evidence);
  });

  it('rejects invalid fields', async () => {
    const { store } = await openSampleLibrary();

    await expect(store.saveText('text-1', createTextFields({ title: ' ' }))).rejects.toThrow(
      'Enter a title',
    );
  });

  it('rejects a save that arrives after the delete', async () => {
    const { store } = await openSampleLibrary();
    await store.deleteText('text-1');

    await expect(store.saveText('text-1', createTextFields())).rejects.toThrow('was deleted');
  });
});

describe('deleteText', () => {
  it('removes the Readings and keys of that text only', async () => {
    const { storage, store } = await openSampleLibrary();
    await scrollTo(store, 'text-1', 5);

    await store.deleteText('text-1');

    expect(getIds(store.getAllReadings())).toEqual(['reading-3']);
    expect(getKeys(storage).filter((key) => key.includes(':'))).toEqual([
      'body:text-2:1',
      'readings:text-2',
    ]);
  });

  it('removes the body that a failed save left', async () => {
    const { storage, store } = await openSampleLibrary();
    storage.failCalls(({ keys }) => keys.includes('texts'));
    await expect(store.saveText('text-1', createTextFields({ body: 'New.' }))).rejects.toThrow();
    storage.clearFailures();

    await store.deleteText('text-1');

    expect(getKeys(storage)).not.toContain('body:text-1:2');
  });
});

describe('clearLibrary', () => {
  it('leaves no content in memory or storage', async () => {
    const { storage, store } = await openSampleLibrary();
    await store.loadBody('text-1');

    await store.clearLibrary();

    expect([...store.getTexts(), ...store.getAllReadings()]).toEqual([]);
    expect(store.getBodyState('text-1')).toEqual({ status: 'loading' });
    expect(getKeys(storage)).toEqual(['appState', 'reservedSpace', 'texts']);
  });
});

describe('loadBody', () => {
  it('keeps the state object of a loaded body', async () => {
    const { store } = await openSampleLibrary();
    await store.loadBody('text-1');
    const state = store.getBodyState('text-1');

    await store.loadBody('text-1');

    expect(store.getBodyState('text-1')).toBe(state);
  });

  it('evicts the least recently used body', async () => {
    const { store } = await openSampleLibrary();
    for (const id of ['text-1', 'text-2', 'text-1']) await store.loadBody(id);

    for (let index = 1; index < MAX_CACHED_BODY_COUNT; index++) {
      await store.saveText(`other-${index}`, createTextFields());
    }

    expect(store.getBodyState('text-1').status).toBe('ready');
    expect(store.getBodyState('text-2').status).toBe('loading');
  });

  it('retries an unreadable body', async () => {
    const { storage, store } = await openSampleLibrary();
    storage.failReads();
    await store.loadBody('text-1');
    expect(store.getBodyState('text-1')).toEqual({ status: 'unreadable' });
    storage.clearFailures();

    expect(await readBody(store, 'text-1')).toBe(BODY);
  });

  it('resolves for an unknown text', async () => {
    const { store } = await openSampleLibrary();

    await expect(store.loadBody('unknown')).resolves.toBeUndefined();
  });
});
