import { describe, expect, it, vi } from 'vitest';

import type { Store } from '../store';
import { listInterruptions, runInterrupted } from './interruption-helpers';
import {
  BODY,
  BODY_WITHOUT_LAMP,
  createTextFields,
  getKeys,
  type MemoryStorage,
  openSampleLibrary,
  openStore,
  type Platform,
  PLATFORMS,
  RAIN,
  readBody,
  scrollTo,
} from './store-helpers';

const OLD_OFFSET = BODY.indexOf(RAIN);
const NEW_OFFSET = BODY_WITHOUT_LAMP.indexOf(RAIN);

function editBody(store: Store): Promise<void> {
  return store.saveText('text-1', createTextFields({ body: BODY_WITHOUT_LAMP }));
}

/** Opens a library with a stored position in text-1, and with nothing of it in memory. */
async function openScrolledLibrary(platform?: Platform) {
  const { storage, store } = await openSampleLibrary(platform);
  await scrollTo(store, 'text-1', OLD_OFFSET);
  return { storage, store: await openStore(storage) };
}

async function readAfterRelaunch(storage: MemoryStorage) {
  const store = await openStore(storage);
  return { body: await readBody(store, 'text-1'), offset: store.getScrollPosition('text-1') };
}

describe('the scroll position', () => {
  it('is visible at once and notifies no listener', async () => {
    const { store } = await openSampleLibrary();
    const listener = vi.fn();
    store.subscribe(listener);

    const write = scrollTo(store, 'text-1', 19);

    expect(store.getScrollPosition('text-1')).toBe(19);
    await write;
    expect(listener).not.toHaveBeenCalled();
  });

  it('takes precedence over the stored position that is being read', async () => {
    const { storage, store } = await openSampleLibrary();
    await scrollTo(store, 'text-1', 5);
    const relaunchedStore: Store = await openStore({
      ...storage,
      getItem(key) {
        if (key === 'scrollPosition:text-1') void scrollTo(relaunchedStore, 'text-1', 19);
        return storage.getItem(key);
      },
    });

    await relaunchedStore.loadBody('text-1');

    expect(relaunchedStore.getScrollPosition('text-1')).toBe(19);
  });

  it('is clamped to the body', async () => {
    const { store } = await openSampleLibrary();
    await scrollTo(store, 'text-1', BODY.length + 10);

    await store.loadBody('text-1');

    expect(store.getScrollPosition('text-1')).toBe(BODY.length);
  });

  it('writes nothing after the delete of its text', async () => {
    const { storage, store } = await openSampleLibrary();
    await store.deleteText('text-1');

    await scrollTo(store, 'text-1', 5);

    expect(getKeys(storage)).not.toContain('scrollPosition:text-1');
  });

  it('writes nothing behind the delete of its text', async () => {
    const { storage, store } = await openSampleLibrary();

    await Promise.all([store.deleteText('text-1'), scrollTo(store, 'text-1', 5)]);

    expect(getKeys(storage)).not.toContain('scrollPosition:text-1');
  });
});

describe('the scroll position after an edit of the body', () => {
  it('is stored at the same words', async () => {
    const { storage, store } = await openScrolledLibrary();

    await editBody(store);

    expect((await readAfterRelaunch(storage)).offset).toBe(NEW_OFFSET);
  });

  it('is published with the new body', async () => {
    const { store } = await openScrolledLibrary();
    await store.loadBody('text-1');
    const offsets: number[] = [];
    store.subscribe(() => offsets.push(store.getScrollPosition('text-1')));

    await editBody(store);

    expect(offsets).toEqual([NEW_OFFSET]);
  });

  it('is not reverted by a write that was delayed past the save', async () => {
    const { storage, store } = await openSampleLibrary();
    store.setScrollPosition('text-1', OLD_OFFSET);
    await editBody(store);

    await store.saveScrollPosition('text-1');

    expect((await readAfterRelaunch(storage)).offset).toBe(NEW_OFFSET);
  });

  it('follows a scroll that happens while the save is being written', async () => {
    const { storage } = await openSampleLibrary();
    const store: Store = await openStore({
      ...storage,
      setItem(key, value) {
        if (key === 'texts') void scrollTo(store, 'text-1', OLD_OFFSET);
        return storage.setItem(key, value);
      },
    });

    await editBody(store);

    expect((await readAfterRelaunch(storage)).offset).toBe(NEW_OFFSET);
  });

  it('keeps its offset when the save fails', async () => {
    const { storage, store } = await openScrolledLibrary();
    storage.failCalls(({ keys }) => keys.includes('texts'));

    await expect(editBody(store)).rejects.toThrow();

    expect(store.getScrollPosition('text-1')).toBe(OLD_OFFSET);
  });

  it('is mapped in memory when its own write fails', async () => {
    const { storage, store } = await openScrolledLibrary();
    storage.failCalls(({ method, keys }) => method === 'setItem' && /^scroll/.test(keys[0]!));

    await editBody(store);

    expect(store.getScrollPosition('text-1')).toBe(NEW_OFFSET);
  });

  it('keeps its offset when the previous body is unreadable', async () => {
    const { storage, store } = await openScrolledLibrary();
    storage.makeUnreadable('body:text-1:1');

    await editBody(store);

    expect(store.getScrollPosition('text-1')).toBe(OLD_OFFSET);
  });

  it.each(PLATFORMS)('is never stored before the new body on %s', async (platform) => {
    const reference = await openScrolledLibrary(platform);
    const interruptions = await listInterruptions(reference.storage, () =>
      editBody(reference.store),
    );
    const oldBodyOffsets = new Set<number>();

    for (const interruption of interruptions) {
      const { storage, store } = await openScrolledLibrary(platform);
      await runInterrupted(storage, interruption, () => editBody(store));
      const { body, offset } = await readAfterRelaunch(storage);
      if (body === BODY) oldBodyOffsets.add(offset);
    }

    expect([...oldBodyOffsets]).toEqual([OLD_OFFSET]);
  });
});
