import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Draft } from '@/lib/records';
import { useStore } from '@/store/store-provider';

/**
 * Returns the id for the editor of a new record: that of the latest never-saved draft which
 * `isResumable` accepts (and which has `draftId`, if given), or else a fresh one.
 */
export function useNewRecordId(isResumable: (draft: Draft) => boolean, draftId?: string): string {
  const store = useStore();
  const [recordId] = useState(() => {
    const draft = store
      .getDrafts()
      .filter(({ id }) => !store.getText(id) && !store.getReading(id))
      .filter(({ id }) => draftId === undefined || id === draftId)
      .find(isResumable);
    return draft?.id ?? randomUUID();
  });
  return recordId;
}
