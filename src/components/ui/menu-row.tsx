import { StyleSheet, View } from 'react-native';

import { size, space } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { surfaces } from './surfaces';
import { Touchable, type TouchableProps } from './touchable';

interface MenuRowProps extends Omit<TouchableProps, 'style'> {
  icon: IconName;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  /** Pads the sides, for a row inside a card. */
  isInset?: boolean;
  /** Draws a hairline above the row. */
  isDivided?: boolean;
}

export function MenuRow({
  icon,
  label,
  detail,
  isDestructive,
  isInset,
  isDivided,
  ...rest
}: MenuRowProps) {
  const enabledTone = isDestructive ? 'danger' : 'textPrimary';
  const tone = rest.disabled ? 'textMuted' : enabledTone;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      style={[styles.row, isInset && styles.inset, isDivided && surfaces.divided]}
      {...rest}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.labels}>
        <AppText variant="control" tone={tone}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {!rest.disabled && <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: size.button,
    paddingVertical: space.md,
    // A disabled row stays legible, since its detail gives the reason.
    opacity: 1,
  },
  inset: { paddingHorizontal: space.lg },
  labels: { flex: 1, gap: space.xxs },
});
