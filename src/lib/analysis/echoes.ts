import { hasLetterCount } from './normal-form';
import { sortByCount } from './sort-by-count';
import { ECHO_MIN_LETTERS, ECHO_MIN_OCCURRENCES } from './thresholds';
import type { Echo, Spelling } from './types';
import { isFunctionWord } from './word-lists';

/** Returns the words of five or more letters that occur three or more times, commonest first. */
export function findEchoes(spellingsByEchoWord: ReadonlyMap<string, readonly Spelling[]>): Echo[] {
  const echoes: Echo[] = [];
  spellingsByEchoWord.forEach((spellings, word) => {
    let count = 0;
    for (const { starts } of spellings) count += starts.length;
    if (count < ECHO_MIN_OCCURRENCES || !hasLetterCount(word, ECHO_MIN_LETTERS)) return;
    echoes.push({
      word,
      count,
      isFunctionWord: spellings.every(({ form }) => isFunctionWord(form.toLowerCase())),
      spellings,
    });
  });
  return sortByCount(echoes, ({ word }) => word);
}
