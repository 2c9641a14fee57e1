import { use } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { space, typography, type ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { FontScaleLimit } from './font-scale-limit';
import { Icon, type IconName } from './icon';

interface IconCaptionProps extends ViewProps {
  icon: IconName;
  text: string;
  detail?: string;
  tone?: ColorName;
}

/** A caption with an icon beside its first line. */
export function IconCaption({
  icon,
  text,
  detail,
  tone = 'textMuted',
  style,
  ...rest
}: IconCaptionProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, use(FontScaleLimit) ?? Infinity);
  const lineHeight = typography.caption.lineHeight * fontScale;
  return (
    <View style={[styles.caption, style]} {...rest}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size="small" tone={tone} />
      </View>
      <View style={styles.lines}>
        <AppText variant="caption" tone={tone}>
          {text}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone="textMuted">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', gap: space.xs + space.xxs },
  icon: { justifyContent: 'center' },
  lines: { flexShrink: 1 },
});
