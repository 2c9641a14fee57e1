import { useEffect } from 'react';

import { useStoredBodyState } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

/** Returns the state of a text's body, and loads the body when it is not in memory. */
export function useBodyState(textId: string) {
  const store = useStore();
  const bodyState = useStoredBodyState(textId);
  const isLoading = bodyState.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      void store.loadBody(textId);
    }
  }, [store, textId, isLoading]);

  return bodyState;
}
