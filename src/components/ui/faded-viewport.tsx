import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/constants/theme';

import { GradientFill } from './gradient-fill';

/** Holds a scrolling child and fades it out at the top edge. */
export function FadedViewport({ children }: PropsWithChildren) {
  return (
    <View style={styles.viewport}>
      {children}
      <GradientFill name="topEdge" style={styles.topEdge} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  topEdge: { bottom: 'auto', height: size.edgeFade },
});
