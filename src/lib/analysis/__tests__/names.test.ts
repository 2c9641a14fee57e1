import { describe, expect, it } from 'vitest';

import { analyzeText } from '../analyze-text';

describe('names', () => {
  it.each([
    [
      'does not end a sentence at an abbreviated title',
      'We met Mr. Vane. Mr. Vane left.',
      [['Mr. Vane', 2]],
    ],
    [
      'does not end a sentence at a title before a lowercase word',
      'We met Mr. and Mrs. Gardiner there.',
      [['Mrs. Gardiner', 1]],
    ],
    [
      'does not treat the end of another abbreviation as a title',
      'It was 4 P.M. Then it rained.',
      [],
    ],
    [
      'excludes the first word of a stage direction',
      "He sits [Exit Lane] and she says: Go, but DON'T.",
      [],
    ],
    [
      'counts a name after a function word',
      'Anna walked. Later Anna smiled. The sky grew dark.',
      [['Anna', 2]],
    ],
    ['counts a name after any opening word', 'Anna walked. Suddenly Anna smiled.', [['Anna', 2]]],
    [
      'excludes a candidate seen only at sentence start',
      'Rain fell. Rain stopped. Sherlock Holmes sat.',
      [],
    ],
    [
      'joins consecutive capitalized tokens',
      'Miss Vane waited. He saw Miss Vane, Tom and Ada.',
      [
        ['Miss Vane', 2],
        ['Ada', 1],
        ['Tom', 1],
      ],
    ],
    [
      'joins a name across a wrapped line',
      'He walked with Miss\nVane to the gate and\nback.\n\nEnd.',
      [['Miss Vane', 1]],
    ],
    ['counts a possessive as a mention', 'He took Anna’s hand. Anna laughed.', [['Anna', 2]]],
    [
      'excludes contractions of function words',
      "Well, I'm sure I’ll meet O'Brien.",
      [["O'Brien", 1]],
    ],
    [
      'excludes the first word of a quotation',
      "He said, “Come here.” Come on. She said, 'Look at Ivo.'",
      [['Ivo', 1]],
    ],
    [
      'excludes line-initial capitals in verse',
      'Rough winds do shake the buds of May,\nSometime too hot the eye shines;\n\nEnd.',
      [['May', 1]],
    ],
    [
      'merges a speaker label with the name',
      'HORATIO. Who goes there?\n\nIt is I, Horatio.',
      [['Horatio', 2]],
    ],
    [
      'finds names in other alphabets',
      'Он видел Анну, et puis Éloïse.',
      [
        ['Éloïse', 1],
        ['Анну', 1],
      ],
    ],
    ['excludes a single letter', 'We chose plan B today.', []],
    [
      'counts a one-letter title only with its period',
      'Il voit M. Bovary et M Rouault.',
      [
        ['M. Bovary', 1],
        ['Rouault', 1],
      ],
    ],
    [
      'merges a title with and without its period',
      'We met Mr. Gray and Mr Gray.',
      [['Mr. Gray', 2]],
    ],
    [
      'joins a title across a line of verse',
      'We met with Mr.\nGray today.\n\nEnd.',
      [['Mr. Gray', 1]],
    ],
    [
      'does not join names across a line of verse',
      'We met with Anna\nGray skies above.\n\nEnd.',
      [['Anna', 1]],
    ],
    ['does not join names across paragraphs', 'We met Anna\n\nTom left', [['Anna', 1]]],
    [
      'ends a run at a possessive',
      'We saw Anna’s Tom and James’ Ada.',
      [
        ['Ada', 1],
        ['Anna', 1],
        ['James', 1],
        ['Tom', 1],
      ],
    ],
    [
      'keeps an opening word that is part of a mid-sentence name',
      'Miss Vane sat. We saw Miss Vane and Vane.',
      [
        ['Miss Vane', 2],
        ['Vane', 1],
      ],
    ],
    ['does not drop an opening title', 'Mr. Vane sat. We saw Vane.', [['Vane', 1]]],
    [
      'drops an opening word before a longer name',
      'Miss Vane sat. Suddenly Miss Vane rose.',
      [['Miss Vane', 2]],
    ],
    ['shows a name that is always uppercase as it is', 'We saw HORATIO there.', [['HORATIO', 1]]],
    ['counts a word after a colon without whitespace', 'See page:Anna there.', [['Anna', 1]]],
    [
      'joins tokens with format characters at their ends',
      'We saw Miss\u2060 \u2060Vane.',
      [['Miss Vane', 1]],
    ],
    ['counts an uppercase possessive as a mention', 'We saw Anna and ANNA’S hat.', [['Anna', 2]]],
    [
      'does not treat a word as a title without whitespace after its period',
      'Il voit M.Bovary.',
      [['Bovary', 1]],
    ],
    ['counts a name in emphasis marks', 'We saw _Anna_ there.', [['Anna', 1]]],
  ])('%s', (_name, body, expected) => {
    expect(analyzeText(body).names.map(({ name, count }) => [name, count])).toEqual(expected);
  });

  it.each([
    ['in each spelling', 'ANNA sat. We saw Anna.', ['ANNA', 'Anna']],
    ['without a possessive ending', 'We saw Anna’s hat.', ['Anna']],
    ['without single quotation marks', "'Anna' was all we said to Anna.", ['Anna', 'Anna']],
    ['without a dropped opening word', 'Anna sat. Suddenly Anna rose.', ['Anna', 'Anna']],
    ['with a title and a line wrap', 'We saw Mr.\nGray and\nleft.\n\nend', ['Mr.\nGray']],
  ])('locates mentions %s', (_name, body, expected) => {
    const mentions = analyzeText(body).names.flatMap((name) => name.mentions);

    expect(mentions.map(({ start, end }) => body.slice(start, end))).toEqual(expected);
  });
});
