import { StyleSheet, View, type ViewProps } from 'react-native';

import { color, size } from '@/constants/theme';

import { GradientFill } from '../ui/gradient-fill';
import { surfaces } from '../ui/surfaces';

interface BarGroupProps extends ViewProps {
  isPrimary?: boolean;
}

/** One detached squircle of the bottom bar. */
export function BarGroup({ isPrimary = false, style, children, ...rest }: BarGroupProps) {
  return (
    <View style={[surfaces.floating, styles.group, isPrimary && styles.primary, style]} {...rest}>
      <GradientFill name={isPrimary ? 'accent' : 'raised'} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', minHeight: size.bar },
  primary: { borderWidth: 0, backgroundColor: color.accent },
});
