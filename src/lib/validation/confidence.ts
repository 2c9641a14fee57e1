import { CONFIDENCE } from '@/constants/limits';
import { clampValue } from '@/lib/clamp-value';

type ParsedConfidence =
  | { readonly isAccepted: true; readonly confidence: number | null }
  | { readonly isAccepted: false };

/** A sign or a decimal fraction, which changes the meaning of the next digit. */
const UNFINISHED_NUMBER = /^(?:[+-]|[+-]?\d*[.,][\d.,]*)$/;

export function clampConfidence(value: number): number {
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

/**
 * Returns `input` with the sign or decimal point that the field, which shows `value`, refused just
 * before it. Otherwise the keys "7.5" would enter 75.
 */
export function restoreRefusedInput(input: string, value: string, refusedInput: string): string {
  const isAppended = input.length > value.length && input.startsWith(value);
  return isAppended && UNFINISHED_NUMBER.test(refusedInput)
    ? refusedInput + input.slice(value.length)
    : input;
}
