import type { TextSummary } from '@/lib/records';

import { completeRecheck } from './evidence-recheck';
import { getBodyKey } from './keys';
import { bodySchema } from './schemas';
import { loadScrollPosition } from './scroll-position';
import type { StoreContext } from './store-context';
import { readValue } from './stored-value';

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
