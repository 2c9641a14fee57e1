import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, space } from '@/constants/theme';

import { GradientFill } from './gradient-fill';

/** The background of a screen, with its content below the status bar. */
export function Screen({ hasBackdrop, children }: PropsWithChildren<{ hasBackdrop?: boolean }>) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: Math.max(insets.top, space.sm) }]}>
      {hasBackdrop && <GradientFill name="backdrop" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.background },
});
