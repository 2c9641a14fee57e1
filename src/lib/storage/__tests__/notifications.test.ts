import { describe, expect, it, vi } from 'vitest';

import type { Store } from '../store';
import {
  createLine,
  createReadingFields,
  createTextDraft,
  createTextFields,
  openSampleLibrary,
  RAIN,
} from './store-helpers';

function getSnapshots(store: Store) {
  return [
    store.getAppState(),
    store.getTexts(),
    store.getAllReadings(),
    store.getDrafts(),
    store.getBodyState('text-1'),
  ];
}

describe('subscribe', () => {
  it.each<[string, (store: Store) => Promise<unknown>]>([
    ['updateAppState', (store) => store.updateAppState({ onboardingDone: true })],
    ['saveText', (store) => store.saveText('new', createTextFields())],
    ['deleteText', (store) => store.deleteText('text-1')],
    ['loadBody', (store) => store.loadBody('text-1')],
    ['saveReading', (store) => store.saveReading('new', 'text-1', createReadingFields())],
    ['deleteReading', (store) => store.deleteReading('reading-1')],
    ['addEvidence', (store) => store.addEvidence('reading-1', createLine('rain', RAIN))],
    ['clearReadings', (store) => store.clearReadings()],
    ['clearLibrary', (store) => store.clearLibrary()],
    ['saveDraft', (store) => store.saveDraft(createTextDraft('new'))],
    ['discardDraft', (store) => store.discardDraft('text-2')],
  ])('notifies after the last change of %s', async (_, operation) => {
    const { store } = await openSampleLibrary();
    await store.saveDraft(createTextDraft('text-2'));
    let notifiedSnapshots: unknown[] = [];
    store.subscribe(() => (notifiedSnapshots = getSnapshots(store)));

    await operation(store);

    expect(notifiedSnapshots).toEqual(getSnapshots(store));
  });

  it('stops notifying a listener that unsubscribed', async () => {
    const { store } = await openSampleLibrary();
    const listener = vi.fn();
    const unsubscribe = store.subscribe(listener);

    unsubscribe();
    await store.updateAppState({ onboardingDone: true });

    expect(listener).not.toHaveBeenCalled();
  });
});
