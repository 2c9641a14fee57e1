export const ECHO_MIN_LETTERS = 5;
export const ECHO_MIN_OCCURRENCES = 3;
const TENSION_MIN_WORDS = 26;
const SILENCE_MAX_WORDS = 14;

/** `wordCount` is the length of a sentence. */
export function isTension(wordCount: number): boolean {
  return wordCount >= TENSION_MIN_WORDS;
}

/** `wordCount` is the length of a paragraph. */
export function isSilence(wordCount: number): boolean {
  return wordCount <= SILENCE_MAX_WORDS;
}
