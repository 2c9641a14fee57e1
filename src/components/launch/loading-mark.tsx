import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { duration, space } from '@/constants/theme';

import { AppText } from '../ui/app-text';
import { Emblem } from '../ui/emblem';
import { FadeIn } from '../ui/fade-in';

const PULSE_SCALE = 1.07;

/** The pulsing mark. It is centered in the window, where the splash screen draws it. */
export function LoadingMark() {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: 2 * duration.pulse,
        easing: Easing.inOut(Easing.sin),
        useNativeDriver: true,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  const scale = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, PULSE_SCALE, 1] });
  return (
    <View accessible role="progressbar" aria-label="Opening your library" style={styles.container}>
      <View style={styles.half} />
      <Animated.View style={{ transform: [{ scale }] }}>
        <Emblem isBrand size="large" />
      </Animated.View>
      <FadeIn style={styles.half}>
        <AppText variant="titleLarge" style={styles.name}>
          Pilcrow
        </AppText>
        <AppText tone="textMuted" style={styles.tagline}>
          A close-reading workbench
        </AppText>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center' },
  half: { flex: 1, alignItems: 'center', gap: space.xs },
  tagline: { paddingHorizontal: space.margin, textAlign: 'center' },
  name: { marginTop: space.xxl },
});
