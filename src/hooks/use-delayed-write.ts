import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useStableCallback } from './use-stable-callback';

const WRITE_DELAY_MS = 700;

/**
 * Returns a function that schedules `write`. Further calls do not postpone it, so it also runs
 * during continuous input. It runs at once when the app leaves the foreground or on unmount.
 */
export function useDelayedWrite(write: () => void): () => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const flushWrite = useStableCallback(() => {
    if (timerRef.current !== undefined) {
      clearTimeout(timerRef.current);
      timerRef.current = undefined;
      write();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushWrite);
    return () => {
      subscription.remove();
      flushWrite();
    };
  }, [flushWrite]);

  return useStableCallback(() => {
    if (timerRef.current === undefined) {
      timerRef.current = setTimeout(flushWrite, WRITE_DELAY_MS);
    }
  });
}
