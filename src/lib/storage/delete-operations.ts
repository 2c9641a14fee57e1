import { ignoreFailure } from './ignore-failure';
import {
  getDraftKey,
  getReadingsKey,
  getTextKeys,
  isBodyKeyOfText,
  isReadingKey,
  isRecordKey,
  TEXTS_KEY,
} from './keys';
import type { StoreContext } from './store-context';

function evictReadings({ deletedIds, readings }: StoreContext, textId: string): void {
  for (const reading of readings.getByText(textId)) deletedIds.add(reading.id);
  readings.removeCollection(textId);
}

function evictText(context: StoreContext, id: string): void {
  context.deletedIds.add(id);
  context.bodies.remove(id);
  context.scrollPositions.delete(id);
  evictReadings(context, id);
}

export async function deleteText(context: StoreContext, id: string): Promise<void> {
  const { drafts, readings, texts, writer } = context;
  const text = texts.get(id);
  if (!text) return;
  const collection = {
    generation: texts.getGeneration(),
    texts: texts.getAll().filter((other) => other !== text),
  };
  await writer.writeDeletion(TEXTS_KEY, collection);

  writer.markObsolete([
    ...getTextKeys(text),
    // A failed save may have left the body of a later revision.
    ...writer.findKeys((key) => isBodyKeyOfText(key, id)),
    ...drafts.removeById(id),
    ...drafts.remove((draft) => draft.kind === 'reading' && draft.textId === id),
    ...readings.getByText(id).map((reading) => getDraftKey('reading', reading.id)),
  ]);
  texts.setCollection(collection);
  evictText(context, id);
  context.notifyListeners();
  await writer.cleanUp();
}

export async function deleteReading(context: StoreContext, id: string): Promise<void> {
  const { drafts, readings, writer } = context;
  const reading = readings.get(id);
  const previous = reading && readings.getCollection(reading.textId);
  if (!previous) return;
  const collection = {
    ...previous,
    readings: previous.readings.filter((other) => other !== reading),
  };
  await writer.writeDeletion(getReadingsKey(reading.textId), collection);

  writer.markObsolete(drafts.removeById(id));
  readings.setCollection(reading.textId, collection);
  context.deletedIds.add(id);
  context.notifyListeners();
  await writer.cleanUp();
}

export async function clearLibrary(context: StoreContext): Promise<void> {
  const { drafts, texts, writer } = context;
  const collection = { generation: texts.getGeneration() + 1, texts: [] };
  await writer.writeDeletion(TEXTS_KEY, collection);

  writer.markObsolete(writer.findKeys(isRecordKey));
  for (const text of texts.getAll()) evictText(context, text.id);
  texts.setCollection(collection);
  drafts.remove(() => true);
  context.notifyListeners();
  await writer.cleanUp();
}

/** Removes from memory the Readings and Reading drafts whose keys no longer exist. */
function evictRemovedReadings(context: StoreContext): void {
  const { deletedIds, drafts, texts, writer } = context;
  for (const { id } of texts.getAll()) {
    if (!writer.hasKey(getReadingsKey(id))) evictReadings(context, id);
  }
  const draftKeys = drafts.remove(
    ({ kind, id }) =>
      kind === 'reading' && (deletedIds.has(id) || !writer.hasKey(getDraftKey(kind, id))),
  );
  writer.markObsolete(draftKeys);
  context.notifyListeners();
}

/** Has no single commit: on iOS a failure may leave the Readings of some texts removed. */
export async function clearReadings(context: StoreContext): Promise<void> {
  const { writer } = context;
  // A leftover draft of a cleared Reading would look like the draft of a new one.
  await writer.removeObsoleteKeys();
  try {
    await writer.removeKeys(writer.findKeys(isReadingKey));
  } catch (error) {
    await ignoreFailure(writer.refreshKeys());
    throw error;
  } finally {
    evictRemovedReadings(context);
  }
  await writer.cleanUp();
}
