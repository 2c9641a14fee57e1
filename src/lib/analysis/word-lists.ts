function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Titles whose period does not end a sentence, in lowercase. */
export const ABBREVIATED_TITLES = createWordSet(`
  mr mrs ms dr st prof rev hon capt col gen lt sgt messrs mme mlle m mm
`);

const FUNCTION_WORDS = createWordSet(`
  a about above across after again against ah alas all along also although always am among an and
  another any anyone anything are around as at be because been before behind being below beside
  between beyond both but by can cannot could did do does down during each either even ever every
  everyone everything few for from had has have he hence her here hers herself him himself his how
  however i if in indeed into is it its itself just later let like many me meanwhile might mine
  more most much must my myself neither never no nobody none nor not nothing now of off oh on once
  one only onto or other our ours ourselves out over perhaps shall she should since so some
  someone something soon still such than that the thee their theirs them themselves then there
  therefore these they thine this those thou though through thus thy till tis to too toward
  towards twas under unless until up upon us very was we well were what whatever when whenever
  where whereas wherever whether which while who whoever whom whose why with within without would
  ye yes yet you your yours yourself yourselves
`);

const CONTRACTION_SUFFIX = /'(?:m|ll|d|ve|re|s)$/;

/** `word` is a lowercased normal form without apostrophes at its ends. */
export function isFunctionWord(word: string): boolean {
  if (!word.includes("'")) return FUNCTION_WORDS.has(word);
  return word.endsWith("n't") || FUNCTION_WORDS.has(word.replace(CONTRACTION_SUFFIX, ''));
}
