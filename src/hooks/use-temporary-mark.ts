import { useEffect, useState } from 'react';

import { duration } from '@/constants/theme';
import type { Span } from '@/lib/text/span';

/** Returns the `initialSpan` of the first render until `duration.spanMark` has passed, then null. */
export function useTemporaryMark(initialSpan: Span | null): Span | null {
  const [markedSpan, setMarkedSpan] = useState(initialSpan);

  useEffect(() => {
    if (markedSpan) {
      const timerId = setTimeout(() => setMarkedSpan(null), duration.spanMark);
      return () => clearTimeout(timerId);
    }
  }, [markedSpan]);

  return markedSpan;
}
