import { splitParagraphs } from '../analysis/paragraphs';
import type { QuoteAnchor } from '../records';
import { hasClass, WHITESPACE } from '../text/character-classes';
import { type FoldedText, foldText } from '../text/fold';
import { QUOTE_FOLDING } from '../text/foldings';
import { findSpanIndex, type Span } from '../text/span';
import { matchAnchoredQuote, matchPastedQuote } from './match-quote';
import { hasSameContext } from './quote-anchor';

interface QuoteMatch extends Span {
  /** The paragraph in which the match starts. */
  readonly paragraphIndex: number;
}

type QuoteFinder = (quote: string, anchor?: QuoteAnchor) => QuoteMatch | null;

/** Returns the span of a quote that is still at its anchor with the same context, or null. */
function findUnmovedQuote(body: string, quote: string, anchor: QuoteAnchor): Span | null {
  const span = { start: anchor.start, end: anchor.start + quote.length };
  const isUnmoved =
    quote !== '' &&
    !hasClass(quote, 0, WHITESPACE) &&
    !hasClass(quote, quote.length - 1, WHITESPACE) &&
    body.startsWith(quote, span.start) &&
    hasSameContext(body, span, anchor);
  return isUnmoved ? span : null;
}

/** Returns `findQuote` for one `body`, which it folds and splits at most once, on first need. */
export function createQuoteFinder(body: string): QuoteFinder {
  let foldedBody: FoldedText | undefined;
  let paragraphs: readonly Span[] | undefined;
  const getFoldedBody = () => (foldedBody ??= foldText(body, QUOTE_FOLDING));

  return (quote, anchor) => {
    const span = anchor
      ? (findUnmovedQuote(body, quote, anchor) ??
        matchAnchoredQuote(body, getFoldedBody(), quote, anchor))
      : matchPastedQuote(getFoldedBody(), quote);
    if (!span) return null;
    paragraphs ??= splitParagraphs(body).paragraphs;
    return { ...span, paragraphIndex: findSpanIndex(paragraphs, span.start) };
  };
}

/**
 * Returns the span of `quote` in `body`, or null. Matching ignores whitespace runs and typography,
 * respects case and accents, and is never approximate. `anchor` chooses among repeated matches.
 */
export function findQuote(body: string, quote: string, anchor?: QuoteAnchor): QuoteMatch | null {
  return createQuoteFinder(body)(quote, anchor);
}
