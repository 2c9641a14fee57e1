import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { color, corners, maxFontScale, size, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';
import { FontScaleLimit } from './font-scale-limit';
import { Icon, type IconName } from './icon';

interface NoticeProps {
  message: string;
  icon?: IconName;
  isError?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tinted, announced line of information. `children` are its actions. */
export function Notice({
  message,
  icon = 'info',
  isError = false,
  style,
  children,
}: PropsWithChildren<NoticeProps>) {
  useAnnouncement(message);
  return (
    <FontScaleLimit value={maxFontScale.title}>
      <View style={[styles.notice, isError && styles.error, style]}>
        <Icon name={isError ? 'alert-circle' : icon} tone={isError ? 'danger' : 'accent'} />
        <AppText role={isError ? 'alert' : undefined} variant="caption" style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...corners.chip,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touchTarget,
    paddingLeft: space.md,
    paddingRight: space.xs,
    backgroundColor: color.accentSurface,
  },
  error: { backgroundColor: color.dangerSurface },
  message: { flex: 1, paddingHorizontal: space.sm, paddingVertical: space.md },
});
