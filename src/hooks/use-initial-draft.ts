import { useState } from 'react';

import type { Draft } from '@/lib/records';
import { useStore } from '@/store/store-provider';

/** Returns the draft that the record `id` had on mount. Later draft writes cause no render. */
export function useInitialDraft<Kind extends Draft['kind']>(kind: Kind, id: string) {
  const store = useStore();
  const [initialDraft] = useState(() =>
    store
      .getDrafts()
      .find(
        (draft): draft is Extract<Draft, { kind: Kind }> => draft.kind === kind && draft.id === id,
      ),
  );
  return initialDraft;
}
