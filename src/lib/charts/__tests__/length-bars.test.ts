import { describe, expect, it } from 'vitest';

import { isSilence, isTension } from '../../analysis/thresholds';
import { buildLengthBars } from '../length-bars';

function getHeights(lengths: number[], maxBarCount: number): number[] {
  return buildLengthBars(lengths, maxBarCount, isTension, 'longest').map(({ height }) => height);
}

describe('buildLengthBars', () => {
  it('scales one bar for each length to the longest', () => {
    expect(getHeights([10, 40, 20], 5)).toEqual([0.25, 1, 0.5]);
  });

  it('returns at most maxBarCount bars', () => {
    expect(getHeights(Array(1_001).fill(3), 60)).toHaveLength(60);
  });

  it('caps an outlier', () => {
    expect(getHeights([10, 10, 5_000], 5)).toEqual([0.2, 0.2, 1]);
  });

  it('gives lengths of 0 no height', () => {
    expect(getHeights([0, 0], 5)).toEqual([0, 0]);
  });

  it('returns no bars for no lengths', () => {
    expect(getHeights([], 5)).toEqual([]);
  });

  it('shows the longest length of a bucket', () => {
    expect(buildLengthBars([5, 10, 40, 5], 2, isTension, 'longest')).toEqual([
      { height: 0.25, isFlagged: false },
      { height: 1, isFlagged: true },
    ]);
  });

  it('shows the shortest length of a bucket', () => {
    expect(buildLengthBars([90, 10, 40, 80], 2, isSilence, 'shortest')).toEqual([
      { height: 0.25, isFlagged: true },
      { height: 1, isFlagged: false },
    ]);
  });

  it('keeps short lengths low under a minimum full length', () => {
    const bars = buildLengthBars([5, 10], 5, () => true, 'shortest', 40);

    expect(bars.map(({ height }) => height)).toEqual([0.125, 0.25]);
  });
});
