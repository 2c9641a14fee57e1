import { CONFIDENCE } from '@/constants/limits';
import { clampValue } from '@/lib/clamp-value';

type ParsedConfidence =
  | { readonly isAccepted: true; readonly confidence: number | null }
  | { readonly isAccepted: false };

function clampConfidence(value: number): number {
  return clampValue(value, CONFIDENCE.min, CONFIDENCE.max);
}

export function isValidConfidence(value: number | null): boolean {
  return value !== null && Number.isInteger(value) && value === clampConfidence(value);
}

/** Clamps an integer to the confidence range, reads a blank `input` as null, and refuses the rest. */
export function parseConfidence(input: string): ParsedConfidence {
  const trimmedInput = input.trim();
  if (trimmedInput === '') return { isAccepted: true, confidence: null };
  if (!/^[+-]?\d+$/.test(trimmedInput)) return { isAccepted: false };
  return { isAccepted: true, confidence: clampConfidence(Number(trimmedInput)) };
}
