import { describe, expect, it } from 'vitest';

import { sliceSpans } from '../../passage/__tests__/fixtures';
import type { TextSummary } from '../../records';
import { createTextIndex, findQuerySpans, searchTexts } from '../search-texts';

function createSummary(id: string, title: string, author: string): TextSummary {
  const date = '2026-01-01T00:00:00.000Z';
  const excerpt = 'An opening';
  return {
    id,
    title,
    author,
    excerpt,
    wordCount: 2,
    bodyRevision: 1,
    createdAt: date,
    updatedAt: date,
  };
}

const INDEX = createTextIndex([
  createSummary('notes', 'Middlemarch notes', 'George Eliot'),
  createSummary('draft', 'Draft 3 (Ida’s)', ''),
  createSummary('novel', 'Thérèse Raquin', 'Émile Zola'),
]);

describe('searchTexts', () => {
  it.each([
    ['part of a title in any case', 'MIDDLE', ['notes']],
    ['an author without accents', 'emile', ['novel']],
    ['a typed apostrophe', "ida's", ['draft']],
    ['terms from the title and the author, in any order', 'zola  therese', ['novel']],
    ['several texts in their order', 'ra', ['draft', 'novel']],
    ['regular-expression syntax as text', '(', ['draft']],
    ['every text for a blank query', '  ', ['notes', 'draft', 'novel']],
    ['nothing when one term is absent', 'zola notes', []],
    ['nothing across the title and the author', 'notesgeorge', []],
  ])('matches %s', (_name, query, expectedIds) => {
    expect(searchTexts(INDEX, query).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('findQuerySpans', () => {
  it.each([
    ['orders the matches of all terms', 'Thérèse Raquin', 'raq therese', ['Thérèse', 'Raq']],
    ['merges overlapping terms', 'Middlemarch', 'lem middle dd', ['Middlem']],
    ['skips a term that is elsewhere', 'Draft 3', 'zola 3', ['3']],
    ['has no spans for a blank query', 'Draft 3', '', []],
  ])('%s', (_name, value, query, expected) => {
    expect(sliceSpans(value, findQuerySpans(value, query))).toEqual(expected);
  });
});
