import { useRef, useState } from 'react';

/**
 * Tracks a storage write that a control starts. `runWrite` ignores calls while one is pending, so a
 * double tap writes once, and reports a rejection through `hasFailed`.
 */
export function useWriteAction() {
  const isPendingRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setHasFailed(false);
    await write().catch(() => setHasFailed(true));
    isPendingRef.current = false;
  }

  return { runWrite, hasFailed };
}
