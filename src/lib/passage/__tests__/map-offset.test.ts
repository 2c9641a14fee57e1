import { describe, expect, it } from 'vitest';

import { mapOffset } from '../map-offset';

const BODY = 'First line. Second line.';

describe('mapOffset', () => {
  it.each([
    ['follows the text past a deletion above it', 'Second line.', 12, 0],
    ['follows the text past an insertion above it', `New. ${BODY}`, 12, 17],
    ['stays at the start', `New. ${BODY}`, 0, 0],
    ['stays inside a body that lost the text', 'Short.', 12, 6],
    ['stays inside the body from an offset past the previous end', 'Short.', 99, 6],
  ])('%s', (_, body, offset, expected) => {
    expect(mapOffset(BODY, body, offset)).toBe(expected);
  });
});
