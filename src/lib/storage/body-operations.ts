import type { TextSummary } from '@/lib/records';

import { completeRecheck } from './evidence-recheck';
import { getBodyKey, getScrollPositionKey } from './keys';
import { bodySchema, scrollPositionSchema } from './schemas';
import type { StoreContext } from './store-context';
import { readValue } from './stored-value';

async function loadScrollPosition(context: StoreContext, textId: string): Promise<void> {
  const { scrollPositions, storage, writer } = context;
  const key = getScrollPositionKey(textId);
  if (scrollPositions.has(textId) || !writer.hasKey(key)) return;
  const offset = await readValue(storage, key, scrollPositionSchema);
  // The reader may have scrolled during the read.
  if (offset !== null && !scrollPositions.has(textId)) scrollPositions.set(textId, offset);
}

/** Brings the body and scroll position of `text` into memory. Returns null if it is unreadable. */
export async function loadBody(context: StoreContext, text: TextSummary): Promise<string | null> {
  const { bodies, storage } = context;
  const previousState = bodies.getState(text.id);
  const body = bodies.getBody(text.id) ?? (await readValue(storage, getBodyKey(text), bodySchema));
  await loadScrollPosition(context, text.id);

  bodies.setBody(text.id, body);
  const recheckWrite = body === null ? undefined : completeRecheck(context, text, body);
  if (bodies.getState(text.id) !== previousState) context.notifyListeners();
  await recheckWrite;
  return body;
}

/** Returns the scroll position, clamped to a body that an edit may have shortened. */
export function getScrollPosition(context: StoreContext, textId: string): number {
  const offset = context.scrollPositions.get(textId) ?? 0;
  return Math.min(offset, context.bodies.getBody(textId)?.length ?? offset);
}

export async function writeScrollPosition(context: StoreContext, textId: string): Promise<void> {
  const offset = context.scrollPositions.get(textId);
  if (offset !== undefined) await context.writer.write(getScrollPositionKey(textId), offset);
}
