import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import type { Reading } from '@/lib/records';

import { AppText } from '../ui/app-text';
import { ConfidenceRing } from '../ui/confidence-ring';
import { Icon, type IconName } from '../ui/icon';
import { surfaces } from '../ui/surfaces';
import { Touchable, type TouchableProps } from '../ui/touchable';

interface ReadingOptionProps extends TouchableProps {
  reading: Reading;
  icon: IconName;
  detail?: string;
}

/** A Reading as one row of a sheet. */
export function ReadingOption({ reading, icon, detail, ...rest }: ReadingOptionProps) {
  const { isShort } = useCompactLayout();
  return (
    <Touchable
      aria-label={`${reading.title}, ${reading.confidence}% confidence`}
      style={[surfaces.divided, styles.option]}
      {...rest}
    >
      <ConfidenceRing size="small" confidence={reading.confidence} />
      <View style={styles.labels}>
        <AppText variant="titleCompact" numberOfLines={2}>
          {reading.title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="preview" tone="textPreview" numberOfLines={isShort ? 1 : 2}>
            {detail}
          </AppText>
        )}
      </View>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  labels: { flex: 1, gap: space.xs },
});
