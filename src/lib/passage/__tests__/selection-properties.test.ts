import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findWords } from '../../analysis/words';
import { createEvidence, getEvidenceSpan } from '../../evidence/evidence-line';
import { recheckEvidence } from '../../evidence/recheck-evidence';
import type { Span } from '../../text/span';
import { buildPassage, type Passage } from '../build-passage';
import {
  extendToLines,
  extendToSentences,
  moveSelectionEdge,
  selectFirstSentence,
  selectNextSentence,
  selectWord,
} from '../selection';
import { PROPERTY_OPTIONS, sliceSpan, unicodeText } from './fixtures';

type Action = (passage: Passage, selection: Span, word: Span) => Span;

const ACTIONS: Action[] = [
  selectWord,
  extendToSentences,
  extendToLines,
  selectNextSentence,
  (passage, _selection, word) => selectFirstSentence(passage, word),
  (passage, selection) => moveSelectionEdge(passage, selection, 'start', -1),
  (passage, selection) => moveSelectionEdge(passage, selection, 'start', 1),
  (passage, selection) => moveSelectionEdge(passage, selection, 'end', -1),
  (passage, selection) => moveSelectionEdge(passage, selection, 'end', 1),
];

/** A body with the selection that a tap and then any actions make in it. */
const selectedText = fc
  .tuple(
    unicodeText.filter((body) => findWords(body).length > 0),
    fc.nat(),
    fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat()), { maxLength: 5 }),
  )
  .map(([body, firstWordIndex, steps]) => {
    const passage = buildPassage(body);
    const words = findWords(body);
    const getWord = (index: number) => words[index % words.length]!;
    const span = steps.reduce(
      (selection, [action, wordIndex]) => action(passage, selection, getWord(wordIndex)),
      selectWord(passage, null, getWord(firstWordIndex)),
    );
    return { body, span };
  });

describe('any selection', () => {
  it('is found again at its own offsets', () => {
    const property = fc.property(selectedText, ({ body, span }) => {
      const [line] = recheckEvidence(body, [createEvidence('line', body, span)]);

      expect({ found: line!.found, ...getEvidenceSpan(line!) }).toEqual({ found: true, ...span });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('with a word is found again after an edit above it', () => {
    const preface = 'Preface.\n\n';
    const property = fc.property(selectedText, ({ body, span }) => {
      fc.pre(findWords(sliceSpan(body, span)).length > 0);

      const [line] = recheckEvidence(preface + body, [createEvidence('line', body, span)]);

      expect(line!.found).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
