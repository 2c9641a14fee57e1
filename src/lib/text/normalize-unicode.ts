/** Far longer than any word or any character with its marks in a real text. */
const CHUNK_LENGTH = 128;

/**
 * Returns `word` in the normalization `form`. Normalizing sorts each run of combining marks in
 * quadratic time, so a long `word` is normalized in chunks.
 */
export function normalizeUnicode(word: string, form: 'NFD' | 'NFKC'): string {
  let result = '';
  for (let start = 0; start < word.length; start += CHUNK_LENGTH) {
    result += word.slice(start, start + CHUNK_LENGTH).normalize(form);
  }
  return result;
}
