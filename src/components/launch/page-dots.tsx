import { StyleSheet, View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';

import { color, size } from '@/constants/theme';

// The library draws its first step at the wrong size, so its own circles are left transparent.
const STEP_STYLES = {
  stepIndicatorSize: size.currentPageDot,
  currentStepIndicatorSize: size.currentPageDot,
  currentStepStrokeWidth: 0,
  separatorStrokeWidth: 0,
  stepIndicatorCurrentColor: 'transparent',
  stepIndicatorFinishedColor: 'transparent',
  stepIndicatorUnFinishedColor: 'transparent',
};

export function PageDots({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.dots}
    >
      <StepIndicator
        stepCount={pageCount}
        currentPosition={pageIndex}
        customStyles={STEP_STYLES}
        renderStepIndicator={({ position }) => (
          <View style={[styles.dot, position === pageIndex && styles.currentDot]} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { width: size.pageDots, alignSelf: 'center', pointerEvents: 'none' },
  dot: {
    width: size.pageDot,
    height: size.pageDot,
    borderRadius: size.currentPageDot,
    backgroundColor: color.markMuted,
  },
  currentDot: {
    width: size.currentPageDot,
    height: size.currentPageDot,
    backgroundColor: color.accent,
  },
});
