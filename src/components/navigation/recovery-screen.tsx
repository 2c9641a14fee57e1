import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { StatusMessage } from '../ui/status-message';

/** Replaces the app after a render error. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Screen hasBackdrop>
      <StatusMessage
        isFullScreen
        isError
        title="Something went wrong"
        description="Your saved texts and Readings are safe. Unfinished work is kept as a draft."
      >
        <Button icon="refresh-cw" label="Retry" onPress={retry} />
      </StatusMessage>
    </Screen>
  );
}
