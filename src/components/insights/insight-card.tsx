import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { MESSAGE } from '@/constants/messages';
import { size, space, type ColorName } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { formatNumber } from '@/lib/format/format-count';

import { AppText } from '../ui/app-text';
import { Icon } from '../ui/icon';
import { surfaces } from '../ui/surfaces';
import { Touchable } from '../ui/touchable';

interface InsightCardProps {
  title: string;
  rule: string;
  count: number;
  tone: ColorName;
  /** The chart's text equivalent. */
  chartSummary: string;
  onPress: () => void;
}

/** A higher count is set smaller, so that the three cards stay aligned. */
const MAX_LARGE_FIGURE = 999;

/** One count with its rule. `children` is its chart. */
export function InsightCard({
  title,
  rule,
  count,
  tone,
  chartSummary,
  onPress,
  children,
}: PropsWithChildren<InsightCardProps>) {
  const { isVeryNarrow } = useCompactLayout();
  return (
    <Touchable
      aria-label={`${title}, ${formatNumber(count)}, ${rule}`}
      accessibilityHint={count === 0 ? MESSAGE.noneFound : chartSummary}
      onPress={onPress}
      style={[surfaces.card, styles.card]}
    >
      <View style={styles.summary}>
        <AppText
          variant={count > MAX_LARGE_FIGURE ? 'titleMedium' : 'figure'}
          tone={count === 0 ? 'textMuted' : tone}
          style={!isVeryNarrow && styles.count}
        >
          {formatNumber(count)}
        </AppText>
        <View style={styles.labels}>
          <View style={styles.titleRow}>
            <AppText variant="titleSmall">{title}</AppText>
            <Icon name="chevron-right" />
          </View>
          <AppText variant="caption" tone="textMuted">
            {rule}
          </AppText>
        </View>
      </View>
      {count === 0 ? (
        <AppText variant="quoteSmall" tone="textMuted" style={[surfaces.divided, styles.none]}>
          {MESSAGE.noneFound}
        </AppText>
      ) : (
        children
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  count: { minWidth: size.figureColumn },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  labels: { flex: 1, paddingTop: space.xxs },
  none: { paddingTop: space.md },
});
