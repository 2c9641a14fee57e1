import { useNavigation } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { formatNumber } from '@/lib/format/format-count';
import type { Reading } from '@/lib/records';
import { useText } from '@/store/selectors';

import { openText, returnToText } from '../navigation/routes';
import { AppText } from '../ui/app-text';
import { ConfidenceRing } from '../ui/confidence-ring';
import { Icon } from '../ui/icon';
import { SectionLabel } from '../ui/section-label';
import { surfaces } from '../ui/surfaces';
import { Touchable } from '../ui/touchable';

/** A longer title takes the full width, and the confidence goes under it. */
const MAX_PAIRED_TITLE_LENGTH = { regular: 48, narrow: 32 };

/** Everything in Reading Detail above the evidence lines. */
export function ReadingHeader({ reading }: { reading: Reading }) {
  const textTitle = useText(reading.textId)?.title;
  const navigation = useNavigation();
  const { isNarrow, isVeryNarrow } = useCompactLayout();
  const isStacked =
    isVeryNarrow || reading.title.length > MAX_PAIRED_TITLE_LENGTH[isNarrow ? 'narrow' : 'regular'];

  // A second Text Detail could edit the text under the Insight lists of the first.
  function showText() {
    const isInStack = navigation
      .getState()
      ?.routes.some(({ name }) => name === 'texts/[textId]/index');
    return isInStack ? returnToText(reading.textId) : openText(reading.textId);
  }

  return (
    <>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Touchable aria-label={`Open ${textTitle}`} onPress={showText} style={styles.textLink}>
            <AppText variant="overline" tone="accent" numberOfLines={1} style={styles.textTitle}>
              {textTitle}
            </AppText>
            <Icon name="chevron-right" size="small" tone="accent" />
          </Touchable>
          <AppText role="heading" variant={isStacked ? 'titleDialog' : 'titleMedium'}>
            {reading.title}
          </AppText>
        </View>
        {!isStacked && <ConfidenceRing size="large" confidence={reading.confidence} />}
      </View>
      {isStacked && (
        <View style={styles.confidenceRow}>
          <ConfidenceRing confidence={reading.confidence} />
          <AppText aria-hidden tone="textMuted">
            confidence
          </AppText>
        </View>
      )}
      <SectionLabel style={styles.hypothesisLabel}>Hypothesis</SectionLabel>
      <AppText selectable variant="passage" tone="textPassage">
        {reading.hypothesis}
      </AppText>
      <SectionLabel style={[surfaces.divided, styles.evidenceLabel]}>
        Evidence · {formatNumber(reading.evidence.length)}
      </SectionLabel>
    </>
  );
}

const styles = StyleSheet.create({
  textLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -space.md,
    marginBottom: -space.sm,
  },
  textTitle: { flexShrink: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  titles: { flex: 1 },
  confidenceRow: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginTop: space.lg },
  hypothesisLabel: { marginTop: space.xl, marginBottom: space.sm },
  evidenceLabel: { marginTop: space.xl, paddingTop: space.xl, marginBottom: space.lg },
});
