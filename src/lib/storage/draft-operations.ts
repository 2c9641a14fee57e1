import type { Draft } from '@/lib/records';

import { getBaseEvidenceIds } from './draft-evidence';
import type { DraftWrite } from './draft-table';
import { getDraftKey } from './keys';
import type { StoreContext } from './store-context';
import type { StoredDraft } from './stored-records';

/** Differs from every real `generation`, so the next open finds the draft outdated. */
const DISCARDED_GENERATION = -1;

function getBaseUpdatedAt({ texts, readings }: StoreContext, draft: Draft): string | null {
  const updatedAt =
    draft.kind === 'text' ? texts.get(draft.id)?.updatedAt : readings.get(draft.id)?.editedAt;
  return updatedAt ?? null;
}

/**
 * Returns whether a save, delete or clear was committed after `storedDraft` was written. The commit
 * alone decides this, so a draft whose key outlived it is never offered again.
 */
export function isDraftOutdated(context: StoreContext, storedDraft: StoredDraft): boolean {
  const { draft, generation, baseUpdatedAt } = storedDraft;
  if (generation !== context.texts.getGeneration()) return true;
  if (draft.kind === 'reading') {
    if (!context.texts.get(draft.textId)) return true;
    if (context.readings.isUnreadable(draft.textId)) return false;
  }
  return baseUpdatedAt !== getBaseUpdatedAt(context, draft);
}

export async function writeDraft(context: StoreContext, write: DraftWrite): Promise<void> {
  const { drafts, readings, texts } = context;
  const { draft } = write;
  if (!drafts.takePendingWrite(write) || context.deletedIds.has(draft.id)) return;
  if (draft.kind === 'reading' && !texts.get(draft.textId)) return;

  const storedDraft: StoredDraft = {
    draft,
    generation: texts.getGeneration(),
    sequence: drafts.getNextSequence(),
    baseUpdatedAt: getBaseUpdatedAt(context, draft),
    baseEvidenceIds: getBaseEvidenceIds(
      readings.get(draft.id)?.evidence ?? [],
      draft.kind === 'reading' ? draft.fields.evidence : [],
      drafts.get(draft.id)?.baseEvidenceIds,
    ),
  };
  // Unlike a commit, this updates memory first: the input stays restorable if the write fails.
  drafts.set(storedDraft);
  context.notifyListeners();
  await context.writer.write(getDraftKey(draft.kind, draft.id), storedDraft);
}

/** Removes the stored draft of the record `id`, or else overwrites it with an empty, outdated one. */
export function removeStoredDraft({ writer }: StoreContext, id: string): Promise<void> {
  const emptyDrafts: Draft[] = [
    { kind: 'text', id, fields: { title: '', author: '', body: '' } },
    {
      kind: 'reading',
      id,
      textId: '',
      fields: { title: '', hypothesis: '', confidence: null, evidence: [], pendingQuote: '' },
    },
  ];
  for (const draft of emptyDrafts) {
    const tombstone: StoredDraft = {
      draft,
      generation: DISCARDED_GENERATION,
      sequence: 0,
      baseUpdatedAt: null,
      baseEvidenceIds: [],
    };
    writer.markObsoleteWithTombstone(getDraftKey(draft.kind, id), tombstone);
  }
  return writer.removeObsoleteKeys();
}
