export const ECHO_MIN_LETTERS = 5;
export const ECHO_MIN_OCCURRENCES = 3;
export const TENSION_THRESHOLD = 25;
export const SILENCE_THRESHOLD = 15;

/** `wordCount` is the length of a sentence. */
export function isTension(wordCount: number): boolean {
  return wordCount > TENSION_THRESHOLD;
}

/** `wordCount` is the length of a paragraph. */
export function isSilence(wordCount: number): boolean {
  return wordCount < SILENCE_THRESHOLD;
}
