import { act, fireEvent } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { findHostElements } from './queries';
import { waitUntilIdle } from './timers';

/** Presses Android's back button, or completes the back swipe on iOS. */
export async function performSystemBack(): Promise<void> {
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    const topScreen = findHostElements('RNSScreen').at(-1)!;
    const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
    fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  }
  await waitUntilIdle();
}

/** Sends the open dialog or sheet the event that Android's back button causes. */
export async function requestModalClose(): Promise<void> {
  fireEvent(findHostElements('Modal').at(-1)!, 'requestClose');
  await waitUntilIdle();
}

/** Moves the app to the background. No timer advances. */
export async function leaveForeground(): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    calls.forEach(([eventName, listener], index) => {
      const isSubscribed = results[index]!.value.remove.mock.calls.length === 0;
      if (eventName === 'change' && isSubscribed) {
        listener('background');
      }
    });
  });
}
