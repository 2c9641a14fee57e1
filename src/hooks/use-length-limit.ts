import { useState } from 'react';

import { formatLimitMessage } from '@/lib/format/format-count';

export interface LengthLimit {
  /** The field's name in the message. */
  name: string;
  maxLength: number;
  /** Leaves whitespace at both ends out of the length. */
  isTrimmed?: boolean;
}

/** One key adds at most this many code units, as the longest emoji does. */
const MAX_KEYSTROKE_LENGTH = 15;

/** Refuses a change that passes `limit`, with a message. The native `maxLength` cuts it silently. */
export function useLengthLimit(
  value: string,
  limit: LengthLimit | undefined,
  onChangeText: (value: string) => void,
) {
  // The refusal holds until the value changes, whether by typing or from outside.
  const [refusal, setRefusal] = useState<{ value: string; isPaste: boolean } | null>(null);
  if (refusal && refusal.value !== value) {
    setRefusal(null);
  }

  function handleChangeText(nextValue: string) {
    const { length } = limit?.isTrimmed ? nextValue.trim() : nextValue;
    if (limit && length > limit.maxLength) {
      setRefusal({ value, isPaste: nextValue.length - value.length > MAX_KEYSTROKE_LENGTH });
    } else {
      onChangeText(nextValue);
    }
  }

  return {
    limitMessage: limit && refusal ? formatLimitMessage(limit.name, limit.maxLength) : null,
    limitDetail: refusal?.isPaste ? 'That paste was too long to add.' : undefined,
    handleChangeText,
  };
}
