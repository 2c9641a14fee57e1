import { describe, expect, it } from 'vitest';

import { analyzeText } from '../analyze-text';

describe('echoes', () => {
  it.each([
    [
      'counts echoes without case',
      'shadow shadow shadow Shadow dark dark dark dark dark',
      [['shadow', 4]],
    ],
    ['merges apostrophe styles in echoes', "couldn't couldn’t couldn’t", [['couldnt', 3]]],
    [
      'merges composed and decomposed accents in echoes',
      'e\u0301clair éclair éclair',
      [['éclair', 3]],
    ],
    ['ignores soft hyphens in echoes', 'sha\u00addow shadow shadow', [['shadow', 3]]],
    ['expands ligatures in echoes', '\ufb02ower flower flower', [['flower', 3]]],
    [
      'counts only letters toward echo length',
      "12345 12345 12345 to-do to-do to-do she'll she'll she'll",
      [['shell', 3]],
    ],
    [
      'orders tied echoes alphabetically without accents',
      'zebra élite apple zebra élite apple zebra élite apple ',
      [
        ['apple', 3],
        ['élite', 3],
        ['zebra', 3],
      ],
    ],
    [
      'counts words that are object property names',
      'constructor constructor constructor',
      [['constructor', 3]],
    ],
    ['needs three occurrences', 'shadow shadow', []],
    [
      'expands a ligature before it counts letters',
      'o\ufb03ce o\ufb03ce o\ufb03ce',
      [['office', 3]],
    ],
    ['counts a letter outside the basic plane once', '𐐼𐐯𐑅 𐐼𐐯𐑅 𐐼𐐯𐑅', []],
    ['merges hyphen styles', 'well-read well\u2010read well\u2011read', [['well-read', 3]]],
    [
      'orders by count first',
      'apple apple apple zebra zebra zebra zebra',
      [
        ['zebra', 4],
        ['apple', 3],
      ],
    ],
    [
      'orders words that differ only in accents by code unit',
      'élite élite élite elite elite elite',
      [
        ['elite', 3],
        ['élite', 3],
      ],
    ],
  ])('%s', (_name, body, expected) => {
    expect(analyzeText(body).echoes.map(({ word, count }) => [word, count])).toEqual(expected);
  });

  it.each([
    ['Which which which', true],
    ["couldn't couldn’t Couldn’t", true],
    ["they'll they'll they'll", true],
    ["she'll she'll shell", false],
    ['shadow shadow shadow', false],
  ])('sets isFunctionWord for %j to %s', (body, expected) => {
    expect(analyzeText(body).echoes[0]?.isFunctionWord).toBe(expected);
  });
});
