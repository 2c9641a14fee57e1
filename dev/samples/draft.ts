import { getDraftKey } from '@/lib/storage/keys';
import type { StoredDraft } from '@/lib/storage/stored-records';

const STORED_DRAFT: StoredDraft = {
  draft: {
    kind: 'text',
    id: 'night-train',
    fields: {
      title: 'The Night Train',
      author: '',
      body: 'Nobody got on at Harwick, and yet the guard went down the corridor a second time, counting',
    },
  },
  generation: 0,
  sequence: 0,
  baseUpdatedAt: null,
  baseEvidenceIds: [],
};

/** The stored entry of a new text that was never saved. */
export const DRAFT_ENTRIES = {
  [getDraftKey('text', STORED_DRAFT.draft.id)]: JSON.stringify(STORED_DRAFT),
};
