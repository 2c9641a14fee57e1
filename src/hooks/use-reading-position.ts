import { useRef } from 'react';

import { useStore } from '@/store/store-provider';

import { useDelayedWrite } from './use-delayed-write';

/** Reads and records the body offset at which the reader stopped. */
export function useReadingPosition(textId: string) {
  const store = useStore();
  const offsetRef = useRef<number | null>(null);
  const getOffset = () => offsetRef.current ?? store.getScrollPosition(textId);
  const scheduleWrite = useDelayedWrite(() => void store.saveScrollPosition(textId, getOffset()));

  function setOffset(offset: number) {
    offsetRef.current = offset;
    scheduleWrite();
  }

  return { getOffset, setOffset };
}
