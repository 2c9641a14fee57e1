import { useEffect, useRef } from 'react';

import { mapOffset } from '@/lib/passage/map-offset';
import { useStore } from '@/store/store-provider';

import { useDelayedWrite } from './use-delayed-write';

/** Reads and records the offset at which the reader stopped, and carries it through an edit. */
export function useReadingPosition(textId: string, body: string | undefined) {
  const store = useStore();
  const positionRef = useRef<{ body: string; offset: number } | null>(null);

  function getOffset(): number {
    const position = positionRef.current;
    return position
      ? mapOffset(position.body, body ?? position.body, position.offset)
      : store.getScrollPosition(textId);
  }

  const scheduleWrite = useDelayedWrite(() => void store.saveScrollPosition(textId, getOffset()));

  useEffect(() => {
    if (positionRef.current) {
      scheduleWrite();
    }
  }, [body, scheduleWrite]);

  function setOffset(offset: number) {
    positionRef.current = body === undefined ? null : { body, offset };
    scheduleWrite();
  }

  return { getOffset, setOffset };
}
