import type { Span } from '../text/span';
import { getNameToken, type NameToken } from './name-tokens';
import { normalizeWord, trimApostrophes } from './normal-form';
import { ECHO_MIN_LETTERS } from './thresholds';
import type { Spelling } from './types';
import type { WordListener } from './words';

export interface CapitalizedWord extends Span {
  readonly token: NameToken;
}

interface SpellingCollector {
  readonly addWord: WordListener;
  readonly spellings: readonly Spelling[];
  /** The words that may be part of a name, in text order. */
  readonly capitalizedWords: readonly CapitalizedWord[];
}

interface SpellingEntry extends Spelling {
  readonly starts: number[];
  readonly token: NameToken | null;
}

function createEntry(word: string, start: number, isLowercaseAscii: boolean): SpellingEntry {
  const form = isLowercaseAscii ? word : trimApostrophes(normalizeWord(word));
  return {
    form,
    echoWord: isLowercaseAscii ? word : form.toLowerCase().replaceAll("'", ''),
    length: word.length,
    starts: [start],
    token: isLowercaseAscii ? null : getNameToken(form),
  };
}

/** Groups the words of `body` by their exact characters, to normalize each spelling once. */
export function createSpellingCollector(body: string): SpellingCollector {
  const spellings: Spelling[] = [];
  const capitalizedWords: CapitalizedWord[] = [];
  const entriesByWord = new Map<string, SpellingEntry>();

  function addWord(start: number, end: number, isLowercaseAscii: boolean): void {
    // Half the words of an English text can be neither an echo nor a name.
    if (isLowercaseAscii && end - start < ECHO_MIN_LETTERS) return;

    const word = body.slice(start, end);
    let entry = entriesByWord.get(word);
    if (entry) {
      entry.starts.push(start);
    } else {
      entry = createEntry(word, start, isLowercaseAscii);
      entriesByWord.set(word, entry);
      spellings.push(entry);
    }
    if (entry.token) capitalizedWords.push({ start, end, token: entry.token });
  }

  return { addWord, spellings, capitalizedWords };
}
