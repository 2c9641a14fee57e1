import { groupBy } from './group-by';
import { hasLetterCount } from './normal-form';
import { sortByCount } from './sort-by-count';
import type { Echo, Spelling } from './types';
import { isFunctionWord } from './word-lists';

const MIN_LETTERS = 5;
const MIN_OCCURRENCES = 3;

function getEchoWord({ form }: Spelling): string {
  return form.toLowerCase().replaceAll("'", '');
}

/** Returns the words of five or more letters that occur three or more times, commonest first. */
export function findEchoes(allSpellings: readonly Spelling[]): Echo[] {
  const longSpellings = allSpellings.filter(({ form }) => form.length >= MIN_LETTERS);
  const echoes: Echo[] = [];
  groupBy(longSpellings, getEchoWord).forEach((spellings, word) => {
    const count = spellings.reduce((sum, { spans }) => sum + spans.length, 0);
    if (count < MIN_OCCURRENCES || !hasLetterCount(word, MIN_LETTERS)) return;
    echoes.push({
      word,
      count,
      isFunctionWord: spellings.every(({ form }) => isFunctionWord(form.toLowerCase())),
      spellings,
    });
  });
  return sortByCount(echoes, ({ word }) => word);
}
