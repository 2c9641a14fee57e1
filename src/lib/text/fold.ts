import { isNormalizationBoundary, MAX_GRAPHEME_LENGTH } from './boundaries';
import { hasClass, WHITESPACE } from './character-classes';
import type { OffsetMap } from './fold-offsets';
import { skipForward } from './scan';
import type { Span } from './span';

/** A rule that gives the same form to text that should match. */
interface Folding {
  /** Folds one character with its marks. Whitespace must fold to one space. */
  readonly foldCluster: (cluster: string) => string;
  /** The result for each code unit known to fold to one code unit, else 0; filled on first use. */
  readonly codeTable: Uint16Array;
}

export interface FoldedText extends OffsetMap {
  readonly text: string;
}

const SPACE = 0x20;
const SURROGATE = /[\ud800-\udfff]/;
/** A base character that both marks and jamo attach to. */
const HANGUL_BASE = '\u1100';
/** Stays below the engines' limits on the number of arguments. */
const DECODE_CHUNK_LENGTH = 8192;

export function createFolding(foldCluster: Folding['foldCluster']): Folding {
  return { foldCluster, codeTable: new Uint16Array(0x10000) };
}

function findClusterEnd(source: string, start: number): number {
  if (hasClass(source, start, WHITESPACE)) {
    return skipForward(source, start, source.length, WHITESPACE);
  }
  let end = start + 1;
  while (end - start < MAX_GRAPHEME_LENGTH && !isNormalizationBoundary(source, end)) end++;
  return end;
}

/** Returns false for a surrogate, a mark or a jamo, whose result depends on its neighbor. */
function isStandalone(codeUnit: string): boolean {
  return !SURROGATE.test(codeUnit) && isNormalizationBoundary(HANGUL_BASE + codeUnit, 1);
}

/** Returns `folding.foldCluster`, called once for each distinct cluster: `normalize` is slow. */
function createClusterCache({ foldCluster, codeTable }: Folding): Folding['foldCluster'] {
  const results = new Map<string, string>();
  return (cluster) => {
    let result = results.get(cluster);
    if (result === undefined) {
      result = foldCluster(hasClass(cluster, 0, WHITESPACE) ? ' ' : cluster);
      results.set(cluster, result);
      if (cluster.length === 1 && result.length === 1 && isStandalone(cluster)) {
        codeTable[cluster.charCodeAt(0)] = result.charCodeAt(0);
      }
    }
    return result;
  };
}

function growBuffer(codes: Uint16Array, minLength: number): Uint16Array {
  if (codes.length >= minLength) return codes;
  const grownCodes = new Uint16Array(2 * minLength);
  grownCodes.set(codes);
  return grownCodes;
}

function decodeBuffer(codes: Uint16Array, length: number): string {
  let text = '';
  for (let start = 0; start < length; start += DECODE_CHUNK_LENGTH) {
    const chunk = codes.subarray(start, Math.min(start + DECODE_CHUNK_LENGTH, length));
    text += Reflect.apply(String.fromCharCode, undefined, chunk);
  }
  return text;
}

/** Returns `source` folded, with one space for each whitespace run, and the map of its offsets. */
export function foldText(source: string, folding: Folding): FoldedText {
  const { codeTable } = folding;
  const foldCluster = createClusterCache(folding);
  const sourceEdits: Span[] = [];
  const foldedEdits: Span[] = [];
  const sourceLength = source.length;
  let codes: Uint16Array = new Uint16Array(sourceLength);
  let length = 0;
  let index = 0;

  while (index < sourceLength) {
    // Nearly all text folds code unit by code unit, through the table.
    const runStart = index;
    for (; index < sourceLength; index++) {
      const code = codeTable[source.charCodeAt(index)]!;
      if (code === 0 || (code === SPACE && codes[length - 1] === SPACE)) break;
      codes[length++] = code;
    }
    if (index === sourceLength) break;

    // A mark folds together with its base character, which the run has just written.
    if (index > runStart && !isNormalizationBoundary(source, index)) {
      index--;
      length--;
    }
    const end = findClusterEnd(source, index);
    const result = foldCluster(source.slice(index, end));
    const replacement = codes[length - 1] === SPACE ? result.trimStart() : result;
    if (end - index !== 1 || replacement.length !== 1) {
      sourceEdits.push({ start: index, end });
      foldedEdits.push({ start: length, end: length + replacement.length });
    }
    codes = growBuffer(codes, length + replacement.length + sourceLength - end);
    for (let offset = 0; offset < replacement.length; offset++) {
      codes[length++] = replacement.charCodeAt(offset);
    }
    index = end;
  }
  return { text: decodeBuffer(codes, length), sourceEdits, foldedEdits };
}

/** Returns the trimmed, folded form of a string to search for. */
export function foldQuery(query: string, folding: Folding): string {
  return foldText(query, folding).text.trim();
}
