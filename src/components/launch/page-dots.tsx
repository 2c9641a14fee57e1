import { StyleSheet, View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';

import { color, size } from '@/constants/theme';

const DOT_STYLES = {
  stepIndicatorSize: size.pageDot,
  currentStepIndicatorSize: size.pageDot,
  currentStepStrokeWidth: 0,
  separatorStrokeWidth: 0,
  stepIndicatorCurrentColor: color.accent,
  stepIndicatorFinishedColor: color.borderStrong,
  stepIndicatorUnFinishedColor: color.borderStrong,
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
        customStyles={DOT_STYLES}
        renderStepIndicator={() => null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { width: size.pageDots, alignSelf: 'center', pointerEvents: 'none' },
});
