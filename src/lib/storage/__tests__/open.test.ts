import { describe, expect, it } from 'vitest';

import { createStore } from '../store';
import {
  createMemoryStorage,
  createTextFields,
  getIds,
  getKeys,
  openSampleLibrary,
  openStore,
} from './store-helpers';

describe('open', () => {
  it('writes an empty library on the first launch', async () => {
    const storage = createMemoryStorage();

    const store = await openStore(storage);

    expect(store.getStatus()).toBe('open');
    expect(store.getAppState()).toMatchObject({ schemaVersion: 1, onboardingDone: false });
    expect(getKeys(storage)).toEqual(['appState', 'reservedSpace', 'texts']);
  });

  it('reads no body and writes nothing for an intact library', async () => {
    const { storage } = await openSampleLibrary();
    const callCount = storage.getCalls().length;

    await openStore(storage);

    const calls = storage.getCalls().slice(callCount);
    expect(calls.flatMap(({ keys }) => keys).filter((key) => key.startsWith('body:'))).toEqual([]);
    expect(calls.filter(({ method }) => method === 'setItem')).toEqual([]);
  });

  it('reports each status of a failed open and its retry', async () => {
    const { storage } = await openSampleLibrary();
    const store = createStore(storage);
    const statuses: string[] = [];
    store.subscribe(() => statuses.push(store.getStatus()));
    storage.failReads();
    await store.open();
    storage.clearFailures();

    await store.open();

    expect(statuses).toEqual(['failed', 'opening', 'open']);
    expect(store.getTexts()).toHaveLength(2);
  });

  it('does nothing when the library is already open', async () => {
    const { storage, store } = await openSampleLibrary();
    const calls = storage.getCalls();

    await store.open();

    expect(storage.getCalls()).toEqual(calls);
  });

  it('rejects a save after a failed open', async () => {
    const { storage } = await openSampleLibrary();
    storage.failReads();
    const store = await openStore(storage);
    storage.clearFailures();

    await expect(store.saveText('text-3', createTextFields())).rejects.toThrow('"failed"');
  });

  it('runs a save that is called during the open after it', async () => {
    const { storage } = await openSampleLibrary();
    const store = createStore(storage);

    await Promise.all([store.open(), store.saveText('text-3', createTextFields())]);

    expect(getIds(store.getTexts()).sort()).toEqual(['text-1', 'text-2', 'text-3']);
  });

  it('does not treat an empty library without appState as a first launch', async () => {
    const entries = { texts: '{"generation":3,"texts":[]}' };
    const storage = createMemoryStorage(entries);

    expect((await openStore(storage)).getStatus()).toBe('failed');
    expect(storage.getEntries()).toEqual(entries);
  });

  it('does not overwrite a newer appState whose library has other keys', async () => {
    const entries = { appState: '{"schemaVersion":2}', library: '[]' };
    const storage = createMemoryStorage(entries);

    expect((await openStore(storage)).getStatus()).toBe('failed');
    expect(storage.getEntries()).toEqual(entries);
  });

  it('keeps keys that another library owns', async () => {
    const storage = createMemoryStorage({ 'devtools:layout': '1' });

    await (await openStore(storage)).clearLibrary();

    expect(storage.getEntries()['devtools:layout']).toBe('1');
  });
});

describe('updateAppState', () => {
  it('keeps the other properties, across a relaunch', async () => {
    const { storage, store } = await openSampleLibrary();

    await store.updateAppState({ onboardingDone: true });
    await store.updateAppState({ passageFontSize: 22 });

    expect((await openStore(storage)).getAppState()).toEqual({
      schemaVersion: 1,
      onboardingDone: true,
      passageFontSize: 22,
      hasSelectedSpan: false,
    });
  });

  it('rejects a value that the next open could not read', async () => {
    const { store } = await openSampleLibrary();

    await expect(store.updateAppState({ passageFontSize: NaN })).rejects.toThrow();
  });
});
