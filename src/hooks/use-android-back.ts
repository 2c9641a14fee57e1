import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { Platform } from 'react-native';

/** While `isActive`, Android's back button calls `onBack` and leaves the screen open. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  usePreventRemove(Platform.OS === 'android' && isFocused && isActive, onBack);
}
