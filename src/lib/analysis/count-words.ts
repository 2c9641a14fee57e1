import { scanWords } from './words';

export function countWords(text: string): number {
  return scanWords(text, { start: 0, end: text.length });
}
