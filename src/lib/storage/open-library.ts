import { loadBody } from './body-operations';
import { isDraftOutdated } from './draft-operations';
import { isRecheckPending } from './evidence-recheck';
import {
  APP_STATE_KEY,
  getReadingsKey,
  getTextKeys,
  isDraftKey,
  isRecordKey,
  TEXTS_KEY,
} from './keys';
import { runMigrations } from './migrations';
import {
  appStateSchema,
  readingCollectionSchema,
  storedDraftSchema,
  textCollectionSchema,
} from './schemas';
import type { StoreContext } from './store-context';
import { parseValue, readItems, readRequiredValue } from './stored-value';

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

async function loadReadings({ readings, storage, texts, writer }: StoreContext): Promise<void> {
  const textIds = texts
    .getAll()
    .map((text) => text.id)
    .filter((textId) => writer.hasKey(getReadingsKey(textId)));
  const items = await readItems(storage, textIds.map(getReadingsKey));
  for (const textId of textIds) {
    const json = items.get(getReadingsKey(textId)) ?? null;
    const collection = parseValue(json, readingCollectionSchema);
    if (collection) {
      readings.setCollection(textId, collection);
    } else {
      readings.markUnreadable(textId);
    }
  }
}

/** An unreadable or invalid draft stays in storage and is not offered. */
async function loadDrafts(context: StoreContext): Promise<void> {
  const { drafts, storage, writer } = context;
  for (const [key, json] of await readItems(storage, writer.findKeys(isDraftKey))) {
    const storedDraft = parseValue(json, storedDraftSchema);
    if (!storedDraft) continue;
    if (isDraftOutdated(context, storedDraft)) {
      writer.markObsolete([key]);
    } else {
      drafts.set(storedDraft);
    }
  }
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
  const { storage, texts } = context;
  await prepareStorage(context);
  const appState = await readRequiredValue(storage, APP_STATE_KEY, appStateSchema);
  texts.setCollection(await readRequiredValue(storage, TEXTS_KEY, textCollectionSchema));
  context.appState = appState;

  await loadReadings(context);
  await loadDrafts(context);
  markUnreferencedKeys(context);
  for (const text of texts.getAll()) {
    if (isRecheckPending(context, text)) await loadBody(context, text);
  }
}
