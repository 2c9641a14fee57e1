import { describe, expect, it } from 'vitest';

import { analyzeText } from '../analyze-text';
import { getEchoSpans, groupBySentence } from '../occurrences';

function getEchoSpellings(body: string): string[] {
  const analysis = analyzeText(body);
  return getEchoSpans(analysis, analysis.echoes[0]!).map(({ start, end }) =>
    body.slice(start, end),
  );
}

describe('getEchoSpans', () => {
  it('covers each occurrence as it is spelled, in text order', () => {
    expect(getEchoSpellings("Couldn’t, couldn't. Couldn’t!")).toEqual([
      'Couldn’t',
      "couldn't",
      'Couldn’t',
    ]);
  });

  it('leaves out single quotation marks', () => {
    expect(getEchoSpellings("'shadow' ‘shadow’ shadow")).toEqual(['shadow', 'shadow', 'shadow']);
  });
});

describe('groupBySentence', () => {
  it('lists each sentence that holds a span once', () => {
    const analysis = analyzeText('Ab ab. No.\n\nAb.');
    const spans = [0, 3, 12].map((start) => ({ start, end: start + 2 }));

    expect(groupBySentence(analysis, spans)).toEqual([
      { sentence: analysis.sentences[0], spans: spans.slice(0, 2) },
      { sentence: analysis.sentences[2], spans: spans.slice(2) },
    ]);
  });
});
