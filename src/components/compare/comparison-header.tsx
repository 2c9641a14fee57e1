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

/** A narrow screen stacks the cards, so it shows less of each to leave room for the evidence. */
const COLLAPSED_LENGTH = { regular: 120, narrow: 56 };
/** Up to this multiple of that length, collapsing would hide too little to be worth a tap. */
const MAX_UNCOLLAPSED_RATIO = 1.5;

export function ComparisonHeader({ first, second, rows }: ComparisonHeaderProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { isNarrow } = useCompactLayout();
  const collapsedLength = COLLAPSED_LENGTH[isNarrow ? 'narrow' : 'regular'];
  const isLong = [first, second].some(
    ({ hypothesis }) => hypothesis.length > collapsedLength * MAX_UNCOLLAPSED_RATIO,
  );
  const maxLength = isLong && !isExpanded ? collapsedLength : null;
  // Half the width is too narrow for long or enlarged text.
  const isStacked = isExpanded || isNarrow;
  const sharedCount = rows.filter(({ isShared }) => isShared).length;
  const sharedLabel = `${sharedCount > 0 ? formatNumber(sharedCount) : 'none'} shared`;

  return (
    <>
      <View style={[styles.cards, !isStacked && styles.sideBySide]}>
        <SideCard side="A" reading={first} maxLength={maxLength} isStacked={isStacked} />
        <SideCard side="B" reading={second} maxLength={maxLength} isStacked={isStacked} />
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
  /** Null shows the hypothesis in full. */
  maxLength: number | null;
  isStacked: boolean;
}

function SideCard({ side, reading, maxLength, isStacked }: SideCardProps) {
  const { title, hypothesis, confidence } = reading;
  const { isVeryNarrow } = useCompactLayout();
  const isTitleInline = isStacked && !isVeryNarrow;
  return (
    <View style={[surfaces.card, styles.card, !isStacked && styles.column]}>
      <View style={[styles.cardTop, isStacked && styles.centeredTop]}>
        <ConfidenceRing
          size={isStacked ? 'small' : 'medium'}
          confidence={confidence}
          tone={SIDE_TONES[side]}
        />
        {isTitleInline && (
          <AppText variant="titleCompact" style={styles.inlineTitle}>
            {title}
          </AppText>
        )}
        <SideBadge side={side} />
      </View>
      {!isTitleInline && <AppText variant="titleCompact">{title}</AppText>}
      <AppText variant="preview" tone="textPreview">
        {maxLength === null ? hypothesis : createExcerpt(hypothesis, maxLength)}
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
  centeredTop: { alignItems: 'center' },
  inlineTitle: { flex: 1, paddingHorizontal: space.md },
  toggle: { alignSelf: 'center' },
  label: { marginTop: space.xl, marginBottom: space.sm },
  labelAfterToggle: { marginTop: space.sm },
});
