import { mapOffset } from '@/lib/passage/map-offset';

import { getScrollPositionKey } from './keys';
import { scrollPositionSchema } from './schemas';
import type { StoreContext } from './store-context';
import { readValue } from './stored-value';

export async function loadScrollPosition(context: StoreContext, textId: string): Promise<void> {
  const { scrollPositions, storage, writer } = context;
  const key = getScrollPositionKey(textId);
  if (scrollPositions.has(textId) || !writer.hasKey(key)) return;
  const offset = await readValue(storage, key, scrollPositionSchema);
  // The reader may have scrolled during the read.
  if (offset !== null && !scrollPositions.has(textId)) scrollPositions.set(textId, offset);
}

/** Returns the scroll position, clamped because a stored one may predate an edit of the body. */
export function getScrollPosition(context: StoreContext, textId: string): number {
  const offset = context.scrollPositions.get(textId) ?? 0;
  return Math.min(offset, context.bodies.getBody(textId)?.length ?? offset);
}

export async function writeScrollPosition(context: StoreContext, textId: string): Promise<void> {
  const offset = context.scrollPositions.get(textId);
  if (offset !== undefined) await context.writer.write(getScrollPositionKey(textId), offset);
}

/** Moves the scroll position in memory from its words in `previousBody` to those in `body`. */
export function mapScrollPosition(
  { scrollPositions }: StoreContext,
  textId: string,
  previousBody: string,
  body: string,
): void {
  const offset = scrollPositions.get(textId);
  if (offset !== undefined) scrollPositions.set(textId, mapOffset(previousBody, body, offset));
}
