import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, space } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { countFlaggedLines } from '@/lib/evidence/citations';
import { formatCount, formatNumber } from '@/lib/format/format-count';
import type { Reading } from '@/lib/records';

import { openReading } from '../navigation/routes';
import { AppText } from '../ui/app-text';
import { ConfidenceRing } from '../ui/confidence-ring';
import { IconCaption } from '../ui/icon-caption';
import { surfaces } from '../ui/surfaces';
import { Touchable, type TouchableProps } from '../ui/touchable';

interface ReadingCardProps extends TouchableProps {
  reading: Reading;
  /** Shown in place of the hypothesis, in a list that spans texts. */
  textTitle?: string;
  /** Marks the card as chosen. */
  badge?: ReactElement;
}

export function ReadingCard({ reading, textTitle, badge, ...rest }: ReadingCardProps) {
  const { id, title, hypothesis, confidence, evidence } = reading;
  const { isVeryNarrow } = useCompactLayout();
  const flaggedCount = countFlaggedLines(evidence);
  const evidenceLabel = formatCount(evidence.length, 'evidence line');
  const flaggedLabel = flaggedCount > 0 ? `${formatNumber(flaggedCount)} not found` : undefined;
  const labels = [title, textTitle, `${confidence}% confidence`, evidenceLabel, flaggedLabel];

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      onPress={() => openReading(id)}
      style={[
        surfaces.card,
        isVeryNarrow ? styles.stackedCard : styles.card,
        badge && styles.chosen,
      ]}
      {...rest}
    >
      <View style={[styles.marks, isVeryNarrow && styles.stackedMarks]}>
        <ConfidenceRing confidence={confidence} />
        {badge}
      </View>
      <View style={[styles.content, !isVeryNarrow && styles.column]}>
        <AppText variant="titleSmall" numberOfLines={3}>
          {title}
        </AppText>
        {textTitle === undefined ? (
          <AppText variant="preview" tone="textPreview" numberOfLines={2}>
            {hypothesis}
          </AppText>
        ) : (
          <AppText tone="textMuted" numberOfLines={2}>
            {textTitle}
          </AppText>
        )}
        <View style={styles.counts}>
          <AppText variant="caption" tone="textMuted">
            {evidenceLabel}
          </AppText>
          {flaggedLabel && <IconCaption icon="alert-circle" tone="danger" text={flaggedLabel} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.lg },
  stackedCard: { gap: space.sm },
  stackedMarks: { flexDirection: 'row' },
  chosen: { borderColor: color.accent, backgroundColor: color.accentSurface },
  marks: { alignItems: 'center', gap: space.md },
  content: { gap: space.xxs },
  column: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, marginTop: space.xs },
});
