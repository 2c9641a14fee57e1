import { createContext, use, useEffect, type PropsWithChildren } from 'react';

import type { Store } from '@/lib/storage/store';

const StoreContext = createContext<Store | null>(null);

/** Opens `store` and provides it to the screens. */
export function StoreProvider({ store, children }: PropsWithChildren<{ store: Store }>) {
  useEffect(() => {
    void store.open();
  }, [store]);

  return <StoreContext value={store}>{children}</StoreContext>;
}

/** Returns the Store for its operations. To render its data, use the selector hooks. */
export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) {
    throw new Error('useStore requires a StoreProvider ancestor');
  }
  return store;
}
