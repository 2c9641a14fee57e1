import { useState } from 'react';

import { formatLimitMessage } from '@/lib/format/format-count';

export interface LengthLimit {
  /** The field's name in the message. */
  name: string;
  maxLength: number;
  /** Leaves whitespace at both ends out of the length. */
  isTrimmed?: boolean;
}

/** Refuses a change that passes `limit`, with a message. The native `maxLength` cuts it silently. */
export function useLengthLimit(
  value: string,
  limit: LengthLimit | undefined,
  onChangeText: (value: string) => void,
) {
  // The refusal holds until the value changes, whether by typing or from outside.
  const [valueAtRefusal, setValueAtRefusal] = useState<string | null>(null);
  if (valueAtRefusal !== null && valueAtRefusal !== value) {
    setValueAtRefusal(null);
  }

  function handleChangeText(nextValue: string) {
    const { length } = limit?.isTrimmed ? nextValue.trim() : nextValue;
    if (limit && length > limit.maxLength) {
      setValueAtRefusal(value);
    } else {
      onChangeText(nextValue);
    }
  }

  const isRefused = limit && valueAtRefusal === value;
  return {
    limitMessage: isRefused ? formatLimitMessage(limit.name, limit.maxLength) : null,
    handleChangeText,
  };
}
