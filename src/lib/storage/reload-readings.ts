import { completePendingRechecks, loadReadings, readDrafts, restoreDraft } from './load-records';
import type { StoreContext } from './store-context';

/** Repeats the steps of the open for the texts whose Readings are unreadable. */
export async function reloadReadings(context: StoreContext): Promise<void> {
  const texts = context.texts.getAll().filter(({ id }) => context.readings.isUnreadable(id));
  const textIds = new Set(texts.map(({ id }) => id));

  // The failure that made the Readings unreadable may have affected their drafts too.
  const { storedDrafts } = await readDrafts(context, context.unreadableDraftKeys);
  await loadReadings(context, texts);
  for (const storedDraft of [...storedDrafts, ...context.drafts.getAllStored()]) {
    const { draft } = storedDraft;
    if (draft.kind === 'reading' && textIds.has(draft.textId)) restoreDraft(context, storedDraft);
  }
  await completePendingRechecks(context, texts);
  context.notifyListeners();
}
