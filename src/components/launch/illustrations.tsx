import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, corners, ringSize, size, space } from '@/constants/theme';

import { BarChart } from '../charts/bar-chart';
import { DispersionPlot } from '../charts/dispersion-plot';
import { AppText } from '../ui/app-text';
import { ConfidenceRing } from '../ui/confidence-ring';
import { Emblem } from '../ui/emblem';
import { surfaces } from '../ui/surfaces';

/** Each line is a list of percentage widths; a negative width is drawn in the accent color. */
const PLAIN_LINES = [[100], [92], [97], [54]];
const QUOTED_LINES = [[100], [28, -64], [-48, 48], [60]];
const BARS = [3, 5, 2, 9, 4, 3, 6, 10, 8, 3, 2, 5, 4, 9, 3, 6, 2, 4, 8, 5, 3, 4].map((length) => ({
  height: length / 10,
  isFlagged: length > 7,
}));
const ECHO_SPANS = [6, 11, 30, 34, 38, 62, 80, 93].map((start) => ({ start, end: start + 1 }));

export function PassageIllustration() {
  return (
    <Collage back={<TextLines lines={PLAIN_LINES} />}>
      <Emblem isBrand size="small" />
      <Caption title="Your passage" detail="Typed or pasted" />
    </Collage>
  );
}

export function ReadingIllustration() {
  return (
    <Collage back={<TextLines lines={QUOTED_LINES} />}>
      <ConfidenceRing confidence={80} />
      <Caption title="Your hypothesis" detail="3 evidence lines" />
    </Collage>
  );
}

export function InsightsIllustration() {
  const charts = (
    <>
      <BarChart bars={BARS} tone="tension" />
      <DispersionPlot spans={ECHO_SPANS} textLength={100} />
    </>
  );
  return (
    <Collage back={charts}>
      <Emblem icon="lock" size="small" />
      <Caption title="On this phone" detail="And nowhere else" />
    </Collage>
  );
}

function Collage({ back, children }: PropsWithChildren<{ back: ReactNode }>) {
  return (
    <View aria-hidden style={styles.collage}>
      <View style={[surfaces.card, styles.backCard]}>{back}</View>
      <View style={[surfaces.floating, styles.frontCard]}>{children}</View>
    </View>
  );
}

function TextLines({ lines }: { lines: number[][] }) {
  return lines.map((widths, lineIndex) => (
    <View key={lineIndex} style={styles.line}>
      {widths.map((width, index) => (
        <View
          key={index}
          style={[styles.stroke, width < 0 && styles.quoted, { width: `${Math.abs(width)}%` }]}
        />
      ))}
    </View>
  ));
}

function Caption({ title, detail }: { title: string; detail: string }) {
  return (
    <View style={styles.caption}>
      <AppText variant="titleSmall" allowFontScaling={false}>
        {title}
      </AppText>
      <AppText variant="caption" tone="textMuted" allowFontScaling={false}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { width: '100%', maxWidth: size.illustration + space.xxl, alignSelf: 'center' },
  backCard: {
    gap: space.md,
    justifyContent: 'center',
    height: size.illustrationCard,
    marginRight: space.xxl,
    padding: space.margin,
    paddingBottom: space.xxl + space.xs,
    transform: [{ rotate: '-3deg' }],
  },
  frontCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: ringSize.medium.diameter + 2 * (space.lg + size.hairline),
    marginLeft: space.lg,
    marginTop: -space.margin,
    padding: space.lg,
    paddingRight: space.sm,
    transform: [{ rotate: '2deg' }],
  },
  line: { flexDirection: 'row', gap: space.xs },
  stroke: { ...corners.track, height: space.sm, backgroundColor: color.surfaceSelected },
  quoted: { backgroundColor: color.accent },
  caption: { flex: 1, gap: space.xxs },
});
