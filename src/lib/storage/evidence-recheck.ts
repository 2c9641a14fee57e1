import { createEvidenceRechecker } from '@/lib/evidence/recheck-evidence';
import type { TextSummary } from '@/lib/records';

import { ignoreFailure } from './ignore-failure';
import { getReadingsKey } from './keys';
import type { StoreContext } from './store-context';

/** Returns whether the evidence of `text` was last checked against another revision of its body. */
export function isRecheckPending({ readings }: StoreContext, text: TextSummary): boolean {
  const collection = readings.getCollection(text.id);
  return collection !== undefined && collection.bodyRevision !== text.bodyRevision;
}

/**
 * Completes a pending recheck in memory before it returns, and then in storage. Never rejects:
 * after a failed write, the next open finds the recheck pending again.
 */
export function completeRecheck(
  context: StoreContext,
  text: TextSummary,
  body: string,
): Promise<void> {
  if (!isRecheckPending(context, text)) return Promise.resolve();

  const recheck = createEvidenceRechecker(body);
  const readings = context.readings
    .getByText(text.id)
    .map((reading) => ({ ...reading, evidence: recheck(reading.evidence) }));
  const collection = { bodyRevision: text.bodyRevision, readings };
  context.readings.setCollection(text.id, collection);
  for (const reading of readings) context.drafts.invalidate(reading.id);
  return ignoreFailure(context.writer.write(getReadingsKey(text.id), collection));
}
