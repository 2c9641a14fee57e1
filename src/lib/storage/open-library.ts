import {
  APP_STATE_KEY,
  getReadingsKey,
  getTextKeys,
  isDraftKey,
  isRecordKey,
  TEXTS_KEY,
} from './keys';
import { completePendingRechecks, loadReadings, readDrafts, restoreDraft } from './load-records';
import { runMigrations } from './migrations';
import { appStateSchema, textCollectionSchema } from './schemas';
import type { StoreContext } from './store-context';
import { readRequiredValue } from './stored-value';

/** iOS reports an unreadable value as missing, so one missing key does not prove a first launch. */
function hasLibraryKeys({ writer }: StoreContext): boolean {
  return writer.hasKey(TEXTS_KEY) || writer.findKeys(isRecordKey).length > 0;
}

/** Writes the keys of a first launch, or migrates the existing ones. */
async function prepareStorage(context: StoreContext): Promise<void> {
  const { migrations, storage, writer } = context;
  await writer.refreshKeys();
  if (!writer.hasKey(APP_STATE_KEY) && !hasLibraryKeys(context)) {
    await writer.write(APP_STATE_KEY, context.appState);
  }
  if (await runMigrations(storage, migrations)) await writer.refreshKeys();
  if (!hasLibraryKeys(context)) await writer.write(TEXTS_KEY, { generation: 0, texts: [] });
}

/** An unreadable or invalid draft stays in storage and is not offered. */
async function loadDrafts(context: StoreContext): Promise<void> {
  const keys = context.writer.findKeys(isDraftKey);
  const { storedDrafts, unreadableKeys } = await readDrafts(context, keys);
  for (const storedDraft of storedDrafts) restoreDraft(context, storedDraft);
  context.unreadableDraftKeys = unreadableKeys;
}

function markUnreferencedKeys({ texts, writer }: StoreContext): void {
  const referencedKeys = new Set(texts.getAll().flatMap(getTextKeys));
  writer.markObsolete(
    writer.findKeys((key) => !referencedKeys.has(key) && isRecordKey(key) && !isDraftKey(key)),
  );
}

/**
 * Loads everything but the bodies, and completes what an interrupted operation left undone.
 * Rejects only if `appState` or `texts` cannot be used, and then has loaded and removed nothing.
 */
export async function openLibrary(context: StoreContext): Promise<void> {
  const { storage, texts, writer } = context;
  await prepareStorage(context);
  const appState = await readRequiredValue(storage, APP_STATE_KEY, appStateSchema);
  texts.setCollection(await readRequiredValue(storage, TEXTS_KEY, textCollectionSchema));
  context.appState = appState;

  const textsWithReadings = texts.getAll().filter(({ id }) => writer.hasKey(getReadingsKey(id)));
  await loadReadings(context, textsWithReadings);
  await loadDrafts(context);
  markUnreferencedKeys(context);
  await completePendingRechecks(context, textsWithReadings);
}
