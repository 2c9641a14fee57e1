import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { OnboardingPages } from '@/components/launch/onboarding-pages';
import { Screen } from '@/components/ui/screen';
import { MESSAGE } from '@/constants/messages';
import { useWriteAction } from '@/hooks/use-write-action';
import { useAppStateField } from '@/store/selectors';
import { useStore } from '@/store/store-provider';

export default function OnboardingRoute() {
  const store = useStore();
  const isOnboardingDone = useAppStateField('onboardingDone');
  const { runWrite, hasFailed } = useWriteAction();
  const [hasStarted, setHasStarted] = useState(false);

  // An effect, because the Library's route exists only after a render with `onboardingDone` set.
  useEffect(() => {
    if (hasStarted && isOnboardingDone) {
      router.dismissTo('/');
    }
  }, [hasStarted, isOnboardingDone]);

  async function finishOnboarding() {
    if (!isOnboardingDone) {
      await store.updateAppState({ onboardingDone: true });
    }
    setHasStarted(true);
  }

  return (
    <Screen hasBackdrop>
      <OnboardingPages
        error={hasFailed ? MESSAGE.saveFailed : null}
        onStart={() => runWrite(finishOnboarding)}
      />
    </Screen>
  );
}
