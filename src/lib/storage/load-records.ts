import type { TextSummary } from '@/lib/records';

import { loadBody } from './body-operations';
import { isDraftOutdated } from './draft-operations';
import { isRecheckPending } from './evidence-recheck';
import { getDraftKey, getReadingsKey } from './keys';
import { readingCollectionSchema, storedDraftSchema } from './schemas';
import type { StoreContext } from './store-context';
import type { StoredDraft } from './stored-records';
import { parseValue, readItems } from './stored-value';

// The steps that `openLibrary` and `reloadReadings` share. None of them rejects.

/** Marks a text as unreadable if the value of its Readings is missing, unreadable or invalid. */
export async function loadReadings(
  { readings, storage }: StoreContext,
  texts: readonly TextSummary[],
): Promise<void> {
  const keys = texts.map(({ id }) => getReadingsKey(id));
  const items = await readItems(storage, keys);
  for (const { id } of texts) {
    const collection = parseValue(items.get(getReadingsKey(id)) ?? null, readingCollectionSchema);
    if (collection) {
      readings.setCollection(id, collection);
    } else {
      readings.markUnreadable(id);
    }
  }
}

export async function readDrafts({ storage }: StoreContext, keys: readonly string[]) {
  const storedDrafts: StoredDraft[] = [];
  const unreadableKeys: string[] = [];
  for (const [key, json] of await readItems(storage, keys)) {
    const storedDraft = parseValue(json, storedDraftSchema);
    if (storedDraft) {
      storedDrafts.push(storedDraft);
    } else {
      unreadableKeys.push(key);
    }
  }
  return { storedDrafts, unreadableKeys };
}

/** Puts `storedDraft` in memory, or removes it if it is outdated. Its Readings must be loaded. */
export function restoreDraft(context: StoreContext, storedDraft: StoredDraft): void {
  const { draft } = storedDraft;
  if (isDraftOutdated(context, storedDraft)) {
    context.drafts.remove((other) => other === draft);
    context.writer.markObsolete([getDraftKey(draft.kind, draft.id)]);
  } else {
    context.drafts.set(storedDraft);
  }
}

export async function completePendingRechecks(
  context: StoreContext,
  texts: readonly TextSummary[],
): Promise<void> {
  for (const text of texts) {
    if (isRecheckPending(context, text)) await loadBody(context, text);
  }
}
