/** Formats a non-negative integer with thousands separators, whatever the device's locale. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns `noun` in the number that `count` requires. */
export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, noun)}`;
}

/** Like `formatCount`, with a no-break space, for a count inside a sentence that wraps. */
export function formatUnbrokenCount(count: number, noun: string): string {
  return formatCount(count, noun).replace(' ', '\u00A0');
}

export function formatLimitMessage(fieldName: string, maxLength: number): string {
  return `${fieldName} limit reached (${formatCount(maxLength, 'character')})`;
}
