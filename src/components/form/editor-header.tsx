import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, size, space } from '@/constants/theme';

import { navigateBack } from '../navigation/routes';
import { AppText } from '../ui/app-text';
import { FontScaleLimit } from '../ui/font-scale-limit';
import { Touchable } from '../ui/touchable';

/** Cancel, a centered title, and the screen's action in `children`. */
export function EditorHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <FontScaleLimit value={maxFontScale.compact}>
      <View style={styles.header}>
        <View style={styles.leading}>
          <Touchable aria-label="Cancel" onPress={navigateBack} style={styles.cancel}>
            <AppText variant="control" tone="textMuted">
              Cancel
            </AppText>
          </Touchable>
        </View>
        <AppText role="heading" variant="button" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.trailing}>{children}</View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.margin,
    paddingVertical: space.sm,
  },
  leading: { minWidth: size.headerSide, alignItems: 'flex-start' },
  trailing: { minWidth: size.headerSide, alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
  cancel: { justifyContent: 'center' },
});
