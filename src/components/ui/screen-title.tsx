import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './app-text';

export interface ScreenTitleProps {
  title: string;
  /** Follows the title on its line, and wraps with it. */
  titleSuffix?: ReactNode;
  overline?: string;
  /** A short note at the end of the title's line. */
  detail?: string;
  subtitle?: string;
}

export function ScreenTitle({ title, titleSuffix, overline, detail, subtitle }: ScreenTitleProps) {
  return (
    <View style={styles.header}>
      {overline !== undefined && (
        <AppText variant="overline" tone="textMuted" numberOfLines={1}>
          {overline}
        </AppText>
      )}
      <View style={styles.titleRow}>
        <AppText role="heading" variant="titleLarge" numberOfLines={3} style={styles.title}>
          {title}
          {titleSuffix}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {subtitle !== undefined && <AppText tone="textMuted">{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xxs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: { flexShrink: 1, maxWidth: '100%', marginBottom: space.xxs },
});
