import type { Span } from '../text/span';

/** Parses two route parameters. Returns null unless they are a non-empty span of the body. */
export function parseSpan(
  params: { start?: string; end?: string },
  bodyLength: number,
): Span | null {
  const start = Number(params.start);
  const end = Number(params.end);
  const areIntegers = Number.isInteger(start) && Number.isInteger(end);
  return areIntegers && start >= 0 && start < end && end <= bodyLength ? { start, end } : null;
}
