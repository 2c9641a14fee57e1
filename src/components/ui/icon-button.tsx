import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  tone?: ColorName;
}

export function IconButton({ label, icon, tone, style, ...rest }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
