import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector, State, type GestureType } from 'react-native-gesture-handler';
import type { ReactTestInstance } from 'react-test-renderer';

import { findAncestor } from './list-layout';
import { waitUntilIdle } from './timers';

function getPanHandlerTag(element: ReactTestInstance): number {
  const detector = findAncestor(
    element,
    ({ type, props }) =>
      type === GestureDetector && props.gesture.handlerName === 'PanGestureHandler',
  );
  const gesture: GestureType | undefined = detector?.props.gesture;
  if (!gesture) {
    throw new Error('element has no ancestor with a pan gesture');
  }
  return gesture.handlerTag;
}

/** Starts a pan over `element` and holds it at `position`. */
export async function startPan(
  element: ReactTestInstance,
  position: { x?: number; translationX?: number },
) {
  const event = { handlerTag: getPanHandlerTag(element), velocityX: 0, ...position };
  function emitState(oldState: State, state: State) {
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState, state });
  }

  act(() => {
    emitState(State.UNDETERMINED, State.BEGAN);
    emitState(State.BEGAN, State.ACTIVE);
    DeviceEventEmitter.emit('onGestureHandlerEvent', { ...event, state: State.ACTIVE });
  });
  await waitUntilIdle();
}
