import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Chip } from '../ui/chip';
import { IconCaption } from '../ui/icon-caption';

/** Marks a line that the text no longer has, and offers to replace it. */
export function FlaggedLabel({ onChooseAgain }: { onChooseAgain?: () => void }) {
  return (
    <View style={styles.row}>
      <IconCaption
        icon="alert-circle"
        tone="danger"
        text="Not found in current text"
        style={styles.caption}
      />
      {onChooseAgain && <Chip label="Choose again" onPress={onChooseAgain} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    marginTop: space.xs,
  },
  caption: { maxWidth: '100%', paddingVertical: space.xs },
});
