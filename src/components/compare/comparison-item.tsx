import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { ComparisonRow } from '@/lib/evidence/compare-evidence';
import { getEvidenceSpan } from '@/lib/evidence/evidence-line';
import { describeEvidence } from '@/lib/format/format-quote';
import type { Passage } from '@/lib/passage/build-passage';

import { FlaggedLabel } from '../evidence/flagged-label';
import { LocationLink } from '../evidence/location-link';
import { openPassage } from '../navigation/routes';
import { AppText } from '../ui/app-text';
import { IconCaption } from '../ui/icon-caption';
import { surfaces } from '../ui/surfaces';
import { SideBadge } from './side-badge';

interface ComparisonItemProps {
  textId: string;
  passage: Passage | undefined;
  row: ComparisonRow;
}

/** One span of the passage, with what each Reading quotes of it. */
export function ComparisonItem({ textId, passage, row }: ComparisonItemProps) {
  return (
    <View style={[surfaces.divided, styles.item]}>
      {row.lines.length > 1 && (
        <IconCaption icon="link" tone="accent" text="Shared: these quotes overlap" />
      )}
      {row.lines.map(({ evidence, sides }) => {
        const { quote, location } = describeEvidence(evidence, passage);
        return (
          <View key={`${sides.join('')}:${evidence.id}`} style={styles.line}>
            {location === null ? (
              <View style={styles.quote}>
                <AppText variant="quoteSmall" tone="textMuted">
                  {quote}
                </AppText>
                <FlaggedLabel />
              </View>
            ) : (
              <LocationLink
                variant="quoteSmall"
                quote={quote}
                location={location}
                onPress={() => openPassage(textId, getEvidenceSpan(evidence))}
                style={styles.quote}
              />
            )}
            <SideBadge side="A" isAbsent={!sides.includes('A')} />
            <SideBadge side="B" isAbsent={!sides.includes('B')} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  quote: { flex: 1 },
});
