import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { countFlaggedLines, getAllEvidence } from '@/lib/evidence/citations';
import { formatCount } from '@/lib/format/format-count';
import { useReadings } from '@/store/selectors';

import { openFlaggedEvidence } from '../navigation/routes';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Notice } from '../ui/notice';

/** Says how many of the text's evidence lines are flagged. A dismissal holds until that changes. */
export function FlaggedNotice({ textId }: { textId: string }) {
  const flaggedCount = countFlaggedLines(getAllEvidence(useReadings(textId)));
  const [dismissedCount, setDismissedCount] = useState(0);

  if (flaggedCount === 0 || flaggedCount === dismissedCount) {
    return null;
  }
  return (
    <Notice
      isError
      message={`${formatCount(flaggedCount, 'evidence line')} not found`}
      style={styles.notice}
    >
      <Button
        isCompact
        variant="plain"
        label="Review"
        onPress={() => openFlaggedEvidence(textId)}
      />
      <IconButton icon="x" label="Dismiss" onPress={() => setDismissedCount(flaggedCount)} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: space.md },
});
