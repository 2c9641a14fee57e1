import { findWords } from './words';

export function countWords(text: string): number {
  return findWords(text).length;
}
