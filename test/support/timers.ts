import { act } from '@testing-library/react-native';

import { assertNoStrayText } from './stray-text';

const FRAME_MS = 16;
const IDLE_FRAME_COUNT = 4;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders a few frames, in which storage calls, navigation and list layout complete. Then runs
 * `assertNoStrayText`, so that every state that a test reaches is checked.
 */
export async function waitUntilIdle(): Promise<void> {
  for (let frame = 0; frame < IDLE_FRAME_COUNT; frame++) {
    await advanceTime(FRAME_MS);
  }
  assertNoStrayText();
}
