interface LengthBar {
  /** From 0 to 1. */
  readonly height: number;
  readonly isFlagged: boolean;
}

/** A bar is capped at this multiple of the median, so that one outlier cannot flatten the rest. */
const MAX_MEDIAN_MULTIPLE = 5;

function getFullHeightLength(lengths: readonly number[]): number {
  const sortedLengths = lengths.filter((length) => length > 0).sort((left, right) => left - right);
  const median = sortedLengths[Math.floor(sortedLengths.length / 2)] ?? 1;
  return Math.min(Math.max(1, ...sortedLengths), median * MAX_MEDIAN_MULTIPLE);
}

/**
 * Returns at most `maxBarCount` bars for `lengths`, in order. A bar that stands for several lengths
 * shows their `representative`, so that no flagged length is hidden. A length below
 * `minFullLength` never fills the chart's height.
 */
export function buildLengthBars(
  lengths: readonly number[],
  maxBarCount: number,
  isFlagged: (length: number) => boolean,
  representative: 'longest' | 'shortest',
  minFullLength = 1,
): LengthBar[] {
  const barCount = Math.min(lengths.length, maxBarCount);
  const pickLength = representative === 'longest' ? Math.max : Math.min;
  const getBucketStart = (barIndex: number) => Math.floor((barIndex * lengths.length) / barCount);
  const barLengths = Array.from({ length: barCount }, (_, barIndex) =>
    lengths
      .slice(getBucketStart(barIndex), getBucketStart(barIndex + 1))
      .reduce((left, right) => pickLength(left, right)),
  );
  const fullHeightLength = Math.max(getFullHeightLength(barLengths), minFullLength);
  return barLengths.map((length) => ({
    height: Math.min(length / fullHeightLength, 1),
    isFlagged: isFlagged(length),
  }));
}
