import { StyleSheet } from 'react-native';

import { color, corners, size, space, type ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { GradientFill } from './gradient-fill';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'danger' | 'plain';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isCompact?: boolean;
}

const TONES: Record<ButtonVariant | 'inactive', ColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  outline: 'accent',
  danger: 'onAccent',
  plain: 'accent',
  inactive: 'textMuted',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  style,
  ...rest
}: ButtonProps) {
  // A dimmed fill turns muddy and hides its label, so a disabled filled button is grey.
  const isFilled = variant === 'primary' || variant === 'danger';
  const appearance = rest.disabled && isFilled ? 'inactive' : variant;
  const tone = TONES[appearance];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isCompact && styles.compact, styles[appearance], style]}
      {...rest}
    >
      {appearance === 'primary' && <GradientFill name="accent" />}
      {icon && <Icon name={icon} tone={tone} size={isCompact ? 'small' : 'medium'} />}
      <AppText variant={isCompact ? 'buttonSmall' : 'button'} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...corners.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.margin,
    paddingVertical: space.xs,
    overflow: 'hidden',
  },
  compact: { ...corners.chip, minHeight: size.touchTarget, paddingHorizontal: space.lg },
  primary: { backgroundColor: color.accent },
  secondary: { borderWidth: size.hairline, borderColor: color.borderStrong },
  outline: { borderWidth: size.hairline, borderColor: color.accentBorder },
  danger: { backgroundColor: color.danger },
  inactive: { opacity: 1, backgroundColor: color.border },
  plain: { paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
