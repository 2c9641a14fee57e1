import { StyleSheet, View } from 'react-native';

import { color, corners, size, space } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** The state of a chip that toggles. Absent on one that performs an action. */
  isActive?: boolean;
}

/** A small bordered control, drawn inside a full-size touch target. */
export function Chip({ label, icon, isActive, style, ...rest }: ChipProps) {
  const toggleTone = isActive ? 'accent' : 'textMuted';
  const tone = isActive === undefined ? 'textPassage' : toggleTone;
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...rest}>
      <View style={[styles.chip, isActive && styles.active]}>
        {icon && <Icon name={icon} size="small" tone={tone} />}
        <AppText variant="captionStrong" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    ...corners.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.chip,
    paddingHorizontal: space.md,
    borderWidth: size.hairline,
    borderColor: color.borderStrong,
  },
  active: { borderColor: color.accent, backgroundColor: color.accentSurface },
  label: { flexShrink: 1 },
});
