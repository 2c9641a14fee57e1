import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { size, space } from '@/constants/theme';
import type { ComparisonRow, ComparisonSide } from '@/lib/evidence/compare-evidence';
import { formatNumber } from '@/lib/format/format-count';
import type { Reading } from '@/lib/records';
import { createExcerpt } from '@/lib/text/excerpt';

import { AppText } from '../ui/app-text';
import { ConfidenceRing } from '../ui/confidence-ring';
import { InlineAction } from '../ui/inline-action';
import { SectionLabel } from '../ui/section-label';
import { surfaces } from '../ui/surfaces';
import { SIDE_TONES, SideBadge } from './side-badge';

interface ComparisonHeaderProps {
  first: Reading;
  second: Reading;
  rows: readonly ComparisonRow[];
}

const COLLAPSED_HYPOTHESIS_LENGTH = 120;

export function ComparisonHeader({ first, second, rows }: ComparisonHeaderProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isLong = [first, second].some(
    ({ hypothesis }) => hypothesis.length > COLLAPSED_HYPOTHESIS_LENGTH,
  );
  const isCollapsed = isLong && !isExpanded;
  // Half the width is too narrow for long or enlarged text.
  const isStacked = isExpanded || width / fontScale < size.narrowWindow;
  const sharedCount = rows.filter(({ isShared }) => isShared).length;

  return (
    <>
      <View style={[styles.cards, !isStacked && styles.sideBySide]}>
        <SideCard side="A" reading={first} isCollapsed={isCollapsed} isStacked={isStacked} />
        <SideCard side="B" reading={second} isCollapsed={isCollapsed} isStacked={isStacked} />
      </View>
      {isLong && (
        <InlineAction
          aria-expanded={isExpanded}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Shorten hypotheses' : 'Show full hypotheses'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
      <SectionLabel style={[styles.label, isLong && styles.labelAfterToggle]}>
        Evidence in passage order · {sharedCount > 0 ? formatNumber(sharedCount) : 'none'} shared
      </SectionLabel>
      {rows.length === 0 && <AppText tone="textMuted">Neither Reading has evidence yet.</AppText>}
    </>
  );
}

interface SideCardProps {
  side: ComparisonSide;
  reading: Reading;
  isCollapsed: boolean;
  isStacked: boolean;
}

function SideCard({ side, reading, isCollapsed, isStacked }: SideCardProps) {
  const { title, hypothesis, confidence } = reading;
  return (
    <View style={[surfaces.card, styles.card, !isStacked && styles.column]}>
      <View style={styles.cardTop}>
        <ConfidenceRing confidence={confidence} tone={SIDE_TONES[side]} />
        {isStacked && (
          <AppText variant="titleCompact" style={styles.inlineTitle}>
            {title}
          </AppText>
        )}
        <SideBadge side={side} />
      </View>
      {!isStacked && <AppText variant="titleCompact">{title}</AppText>}
      <AppText variant="proseSmall" tone="textPassage">
        {isCollapsed ? createExcerpt(hypothesis, COLLAPSED_HYPOTHESIS_LENGTH) : hypothesis}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  card: { gap: space.sm, padding: space.md },
  column: { flex: 1 },
  cardTop: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  inlineTitle: { flex: 1, alignSelf: 'center', paddingHorizontal: space.md },
  toggle: { alignSelf: 'center' },
  label: { marginTop: space.xl, marginBottom: space.sm },
  labelAfterToggle: { marginTop: space.sm },
});
