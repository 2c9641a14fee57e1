import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { color } from '@/constants/theme';
import { useAppStateField, useStoreStatus } from '@/store/selectors';

/** Routes that read the library. A route missing here could render before the Store is open. */
const LIBRARY_ROUTES = [
  'texts/new',
  'texts/[textId]/index',
  'texts/[textId]/edit',
  'texts/[textId]/passage',
  'texts/[textId]/pick-evidence',
  'texts/[textId]/new-reading',
  'texts/[textId]/flagged',
  'texts/[textId]/compare',
  'texts/[textId]/tensions',
  'texts/[textId]/echoes',
  'texts/[textId]/silences',
  'texts/[textId]/echo',
  'texts/[textId]/name',
  'readings/[readingId]/index',
  'readings/[readingId]/edit',
  '+not-found',
];

/** Shows the first group whose guard holds: the library, onboarding, or Loading. */
export function RootStack() {
  const isOpen = useStoreStatus() === 'open';
  const isOnboardingDone = useAppStateField('onboardingDone');
  const isMotionReduced = useReducedMotion();
  const fade = { animation: isMotionReduced ? 'none' : 'fade' } as const;

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        contentStyle: { backgroundColor: color.background },
        // Back swipes start at the edge only; the slider and the progress line drag sideways.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Protected guard={isOpen && isOnboardingDone}>
        <Stack.Screen name="(tabs)" options={fade} />
        {LIBRARY_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={isOpen}>
        <Stack.Screen name="onboarding" options={fade} />
      </Stack.Protected>
      <Stack.Protected guard={!isOpen}>
        <Stack.Screen name="loading" options={fade} />
      </Stack.Protected>
    </Stack>
  );
}
