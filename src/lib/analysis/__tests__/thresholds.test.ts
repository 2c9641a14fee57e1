import { describe, expect, it } from 'vitest';

import { analyzeText } from '../analyze-text';

function createSentence(wordCount: number): string {
  return `${Array(wordCount).fill('so').join(' ')}.`;
}

describe('tensions', () => {
  it('holds the sentences above 25 words', () => {
    const { tensions } = analyzeText([26, 25].map(createSentence).join(' '));

    expect(tensions.map(({ words }) => words)).toEqual([26]);
  });
});

describe('silences', () => {
  it('holds the paragraphs below 15 words', () => {
    const { silences } = analyzeText([14, 15, 40].map(createSentence).join('\n\n'));

    expect(silences.map(({ words }) => words)).toEqual([14]);
  });

  it('holds a scene break', () => {
    expect(analyzeText('Gone.\n\n* * *\n\nBack.').silences).toHaveLength(3);
  });
});
