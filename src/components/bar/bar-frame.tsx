import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, space } from '@/constants/theme';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { FontScaleLimit } from '../ui/font-scale-limit';
import { GradientFill } from '../ui/gradient-fill';

/** Floats its children in a row at the bottom of the screen, over a fade. Empty, it is the fade alone. */
export function BarFrame({ children }: PropsWithChildren) {
  const { bottomOffset, sideMargin, gap } = useBarLayout();
  return (
    <View
      style={[styles.frame, { gap, paddingHorizontal: sideMargin, paddingBottom: bottomOffset }]}
    >
      <GradientFill name="bottomEdge" />
      <FontScaleLimit value={maxFontScale.compact}>{children}</FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: space.xxl,
    pointerEvents: 'box-none',
  },
});
