import type { Span } from '../text/span';

/**
 * Returns where the ordered `spans` start, from 0 to 1 along the text. The text is divided into
 * `maxTickCount` buckets, and only the first span of a bucket gives a position.
 */
export function getDispersionPositions(
  spans: readonly Span[],
  textLength: number,
  maxTickCount: number,
): number[] {
  const positions: number[] = [];
  let previousBucket = -1;
  for (const { start } of spans) {
    const position = start / textLength;
    const bucket = Math.floor(position * maxTickCount);
    if (bucket !== previousBucket) positions.push(position);
    previousBucket = bucket;
  }
  return positions;
}
