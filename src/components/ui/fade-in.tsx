import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { duration } from '@/constants/theme';

interface FadeInProps extends ViewProps {
  /** Horizontal distance that the content travels while it appears. */
  slideDistance?: number;
}

/** Fades its children in on mount, unless Reduce Motion is on. */
export function FadeIn({ slideDistance = 0, style, ...rest }: FadeInProps) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: duration.page,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [slideDistance, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateX }] }]} {...rest} />
  );
}
