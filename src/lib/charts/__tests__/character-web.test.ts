import { describe, expect, it } from 'vitest';

import { analyzeText } from '../../analysis/analyze-text';
import { buildCharacterWeb } from '../character-web';

/** Each argument is a paragraph's comma-separated names. */
function buildWeb(...nameLists: string[]) {
  return buildCharacterWeb(analyzeText(nameLists.map((names) => `We saw ${names}.`).join('\n\n')));
}

describe('buildCharacterWeb', () => {
  it('links two names by the number of paragraphs they share', () => {
    expect(buildWeb('Ada, Ada, Ben, Ben', 'Ada, Ben, Cy', 'Cy, Ada')?.links).toEqual([
      { fromIndex: 0, toIndex: 1, paragraphCount: 2 },
      { fromIndex: 0, toIndex: 2, paragraphCount: 2 },
      { fromIndex: 1, toIndex: 2, paragraphCount: 1 },
    ]);
  });

  it('keeps the eight most mentioned names', () => {
    const names = 'Ada, Ben, Cy, Di, Ed, Flo, Gil, Hal, Ivo';

    const web = buildWeb(names, names, 'Ivo');

    expect(web?.names.map(({ name }) => name).join(' ')).toBe('Ivo Ada Ben Cy Di Ed Flo Gil');
  });

  it('returns null when fewer than three names are mentioned twice', () => {
    expect(buildWeb('Ada, Ben, Cy', 'Ada, Ben')).toBeNull();
  });

  it('returns null when no names share a paragraph', () => {
    expect(buildWeb('Ada, Ada', 'Ben, Ben', 'Cy, Cy')).toBeNull();
  });
});
