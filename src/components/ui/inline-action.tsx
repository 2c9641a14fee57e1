import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface InlineActionProps extends TouchableProps {
  label: string;
  icon?: IconName;
}

/** A low-emphasis text action inside a card or panel. Without an icon, its type marks it. */
export function InlineAction({ label, icon, style, ...rest }: InlineActionProps) {
  return (
    <Touchable aria-label={label} style={[styles.action, style]} {...rest}>
      {icon && <Icon name={icon} size="small" />}
      <AppText
        variant={icon ? 'caption' : 'captionStrong'}
        tone={icon ? 'textMuted' : 'textPassage'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
