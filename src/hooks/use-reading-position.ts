import { useStore } from '@/store/store-provider';

import { useDelayedWrite } from './use-delayed-write';

/** Reads and records the offset at which the reader stopped. The Store maps it through an edit. */
export function useReadingPosition(textId: string) {
  const store = useStore();
  const scheduleWrite = useDelayedWrite(() => void store.saveScrollPosition(textId));

  function getOffset(): number {
    return store.getScrollPosition(textId);
  }

  function setOffset(offset: number) {
    store.setScrollPosition(textId, offset);
    scheduleWrite();
  }

  return { getOffset, setOffset };
}
