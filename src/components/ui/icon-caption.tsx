import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, type ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface IconCaptionProps extends ViewProps {
  icon: IconName;
  text: string;
  tone?: ColorName;
}

export function IconCaption({ icon, text, tone = 'textMuted', style, ...rest }: IconCaptionProps) {
  return (
    <View style={[styles.caption, style]} {...rest}>
      <Icon name={icon} size="small" tone={tone} />
      <AppText variant="caption" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.xs + space.xxs },
  text: { flexShrink: 1 },
});
