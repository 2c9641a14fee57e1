import { StyleSheet, View } from 'react-native';

import { color, size, space } from '@/constants/theme';
import { getEvidenceSpan } from '@/lib/evidence/evidence-line';
import { describeEvidence } from '@/lib/format/format-quote';
import type { Passage } from '@/lib/passage/build-passage';
import type { Evidence, Reading } from '@/lib/records';
import { useStore } from '@/store/store-provider';

import { openPassage } from '../navigation/routes';
import { AppText } from '../ui/app-text';
import { FlaggedLabel } from './flagged-label';
import { LocationLink } from './location-link';
import { useEvidencePicker } from './use-evidence-picker';

interface EvidenceQuoteProps {
  reading: Reading;
  line: Evidence;
  /** Undefined while the body is loading or unreadable. */
  passage: Passage | undefined;
}

/** A saved evidence line. It leads to the passage or, if flagged, to its replacement. */
export function EvidenceQuote({ reading, line, passage }: EvidenceQuoteProps) {
  const store = useStore();
  const pickEvidence = useEvidencePicker(reading.textId);
  const { quote, location } = describeEvidence(line, passage);

  function pickReplacement() {
    pickEvidence({
      evidence: reading.evidence,
      replacedLine: line,
      onPick: (replacement) => store.replaceEvidence(reading.id, line.id, replacement),
    });
  }

  if (location === null) {
    return (
      <View style={[styles.line, styles.flagged]}>
        <AppText variant="quote" tone="textMuted">
          {quote}
        </AppText>
        <FlaggedLabel onChooseAgain={pickReplacement} />
      </View>
    );
  }
  return (
    <LocationLink
      quote={quote}
      location={location}
      onPress={() => openPassage(reading.textId, getEvidenceSpan(line))}
      style={styles.line}
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: space.lg, borderLeftWidth: size.rule, borderLeftColor: color.accent },
  flagged: { borderLeftColor: color.borderStrong },
});
