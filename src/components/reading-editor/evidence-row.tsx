import { StyleSheet, View } from 'react-native';

import { color, space } from '@/constants/theme';
import { describeEvidence } from '@/lib/format/format-quote';
import type { Passage } from '@/lib/passage/build-passage';
import type { EvidenceInput } from '@/lib/records';
import { createExcerpt } from '@/lib/text/excerpt';

import { FlaggedLabel } from '../evidence/flagged-label';
import { LocationLink } from '../evidence/location-link';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';
import { surfaces } from '../ui/surfaces';

interface EvidenceRowProps {
  line: EvidenceInput;
  passage: Passage;
  isDragged: boolean;
  onDrag: () => void;
  onMove: (step: 1 | -1) => void;
  onShow: () => void;
  onRemove: () => void;
  onChooseAgain: () => void;
}

const LABEL_EXCERPT_LENGTH = 40;
const MAX_QUOTE_LINES = 5;
const DRAG_DELAY_MS = 120;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export function EvidenceRow({
  line,
  passage,
  isDragged,
  onDrag,
  onMove,
  onShow,
  onRemove,
  onChooseAgain,
}: EvidenceRowProps) {
  const { quote, location } = describeEvidence(line, passage);
  const excerpt = createExcerpt(quote, LABEL_EXCERPT_LENGTH);

  return (
    <View style={styles.cell}>
      <View style={[surfaces.field, styles.row, isDragged && styles.dragged]}>
        <IconButton
          icon="menu"
          label={`Reorder: ${excerpt}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={onDrag}
        />
        {location === null ? (
          <View style={styles.content}>
            <AppText variant="quoteSmall" tone="textMuted" numberOfLines={MAX_QUOTE_LINES}>
              {quote}
            </AppText>
            <FlaggedLabel onChooseAgain={onChooseAgain} />
          </View>
        ) : (
          <LocationLink
            variant="quoteSmall"
            numberOfLines={MAX_QUOTE_LINES}
            quote={quote}
            location={location}
            onPress={onShow}
            style={styles.content}
          />
        )}
        <IconButton icon="x" label={`Remove: ${excerpt}`} onPress={onRemove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: space.sm },
  row: { flexDirection: 'row' },
  dragged: { borderColor: color.accent, backgroundColor: color.surfaceRaised },
  content: { flex: 1, gap: space.xxs, paddingVertical: space.md },
});
