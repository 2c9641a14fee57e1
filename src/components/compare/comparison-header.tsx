import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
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
/** Up to this length, collapsing would hide too little to be worth a tap. */
const MAX_UNCOLLAPSED_LENGTH = 180;

export function ComparisonHeader({ first, second, rows }: ComparisonHeaderProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { isNarrow } = useCompactLayout();
  const isLong = [first, second].some(
    ({ hypothesis }) => hypothesis.length > MAX_UNCOLLAPSED_LENGTH,
  );
  const isCollapsed = isLong && !isExpanded;
  // Half the width is too narrow for long or enlarged text.
  const isStacked = isExpanded || isNarrow;
  const sharedCount = rows.filter(({ isShared }) => isShared).length;
  const sharedLabel = `${sharedCount > 0 ? formatNumber(sharedCount) : 'none'} shared`;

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
        {isNarrow ? 'Evidence in order' : 'Evidence in passage order'} · {sharedLabel}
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
  const { isVeryNarrow } = useCompactLayout();
  const isTitleInline = isStacked && !isVeryNarrow;
  return (
    <View style={[surfaces.card, styles.card, !isStacked && styles.column]}>
      <View style={styles.cardTop}>
        <ConfidenceRing confidence={confidence} tone={SIDE_TONES[side]} />
        {isTitleInline && (
          <AppText variant="titleCompact" style={styles.inlineTitle}>
            {title}
          </AppText>
        )}
        <SideBadge side={side} />
      </View>
      {!isTitleInline && <AppText variant="titleCompact">{title}</AppText>}
      <AppText variant="preview" tone="textPreview">
        {isCollapsed ? createExcerpt(hypothesis, COLLAPSED_HYPOTHESIS_LENGTH) : hypothesis}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  sideBySide: { flexDirection: 'row', gap: space.sm },
  card: { gap: space.sm },
  column: { flex: 1 },
  cardTop: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  inlineTitle: { flex: 1, alignSelf: 'center', paddingHorizontal: space.md },
  toggle: { alignSelf: 'center' },
  label: { marginTop: space.xl, marginBottom: space.sm },
  labelAfterToggle: { marginTop: space.sm },
});
