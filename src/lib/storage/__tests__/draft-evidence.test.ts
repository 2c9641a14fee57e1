import { describe, expect, it } from 'vitest';

import type { EvidenceInput } from '@/lib/records';

import type { Store } from '../store';
import {
  BODY_WITHOUT_LAMP,
  createLine,
  createReadingDraft,
  createTextFields,
  DOOR,
  getIds,
  LAMP,
  openSampleLibrary,
  openStore,
  RAIN,
} from './store-helpers';

const LAMP_LINE = createLine('lamp', LAMP);
const DOOR_LINE = createLine('door', DOOR);
const RAIN_LINE = createLine('rain', RAIN);

function saveDraftLines(store: Store, lines: EvidenceInput[]): Promise<void> {
  return store.saveDraft(createReadingDraft('reading-1', 'text-1', lines));
}

function getDraftLineIds(store: Store): string[] {
  return store
    .getDrafts()
    .flatMap((draft) => (draft.kind === 'reading' ? getIds(draft.fields.evidence) : []));
}

describe('a draft of a Reading whose saved lines are lamp and door', () => {
  it('shows a line that was added elsewhere, also after a relaunch', async () => {
    const { storage, store } = await openSampleLibrary();
    await saveDraftLines(store, [DOOR_LINE, LAMP_LINE]);
    expect(getDraftLineIds(store)).toEqual(['door', 'lamp']);

    await store.addEvidence('reading-1', RAIN_LINE);

    expect(getDraftLineIds(store)).toEqual(['door', 'lamp', 'rain']);
    expect(getDraftLineIds(await openStore(storage))).toEqual(['door', 'lamp', 'rain']);
  });

  it('shows a replacement in the position that the draft gave the old line', async () => {
    const { store } = await openSampleLibrary();
    await saveDraftLines(store, [DOOR_LINE, LAMP_LINE]);

    await store.replaceEvidence('reading-1', 'door', RAIN_LINE);

    expect(getDraftLineIds(store)).toEqual(['rain', 'lamp']);
  });

  it('shows a replacement that has the span of the line it replaces', async () => {
    const { store } = await openSampleLibrary();
    await saveDraftLines(store, [DOOR_LINE, LAMP_LINE]);

    await store.replaceEvidence('reading-1', 'door', createLine('new-door', DOOR));

    expect(getDraftLineIds(store)).toEqual(['new-door', 'lamp']);
  });

  it('appends the replacement of a line that the draft removed', async () => {
    const { store } = await openSampleLibrary();
    await saveDraftLines(store, [DOOR_LINE]);

    await store.replaceEvidence('reading-1', 'lamp', RAIN_LINE);

    expect(getDraftLineIds(store)).toEqual(['door', 'rain']);
  });

  it('does not restore a line that the draft removed', async () => {
    const { store } = await openSampleLibrary();
    await saveDraftLines(store, [DOOR_LINE]);

    await store.addEvidence('reading-1', RAIN_LINE);

    expect(getDraftLineIds(store)).toEqual(['door', 'rain']);
  });

  it('does not repeat a span that the draft already cites', async () => {
    const { store } = await openSampleLibrary();
    await saveDraftLines(store, [createLine('own-rain', RAIN)]);

    await store.addEvidence('reading-1', RAIN_LINE);

    expect(getDraftLineIds(store)).toEqual(['own-rain']);
  });

  it('shows a new line at the offsets that another quote had before a text edit', async () => {
    const { store } = await openSampleLibrary();
    await saveDraftLines(store, [createLine('own-lamp', LAMP)]);
    const body = 'The fire was lit.';
    await store.saveText('text-1', createTextFields({ body }));

    await store.addEvidence('reading-1', createLine('fire', body, body));

    expect(getDraftLineIds(store)).toEqual(['own-lamp', 'fire']);
  });

  it('keeps an added line through a write from an editor that never showed it', async () => {
    const { store } = await openSampleLibrary();
    await saveDraftLines(store, [LAMP_LINE]);
    await store.addEvidence('reading-1', RAIN_LINE);

    await saveDraftLines(store, [LAMP_LINE]);

    expect(getDraftLineIds(store)).toEqual(['lamp', 'rain']);
  });

  it('lets the editor remove an added line that it has shown', async () => {
    const { store } = await openSampleLibrary();
    await saveDraftLines(store, [LAMP_LINE]);
    await store.addEvidence('reading-1', RAIN_LINE);
    await saveDraftLines(store, [LAMP_LINE, RAIN_LINE]);

    await saveDraftLines(store, [LAMP_LINE]);

    expect(getDraftLineIds(store)).toEqual(['lamp']);
  });

  it('shows the recheck of a line that was added elsewhere', async () => {
    const { store } = await openSampleLibrary();
    await saveDraftLines(store, []);
    await store.addEvidence('reading-1', RAIN_LINE);
    expect(store.getDrafts()).toMatchObject([{ fields: { evidence: [{ found: true }] } }]);

    await store.saveText('text-1', createTextFields({ body: LAMP }));

    expect(store.getDrafts()).toMatchObject([{ fields: { evidence: [{ found: false }] } }]);
  });

  it('survives an edit of its text', async () => {
    const { storage, store } = await openSampleLibrary();
    await saveDraftLines(store, [LAMP_LINE]);

    await store.saveText('text-1', createTextFields({ body: BODY_WITHOUT_LAMP }));

    expect(getDraftLineIds(await openStore(storage))).toEqual(['lamp']);
  });
});
