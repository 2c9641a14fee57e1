import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { color, space } from '@/constants/theme';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { AppText } from './app-text';

export function Spinner({ label }: { label: string }) {
  const { clearance } = useBarLayout();
  return (
    <View style={[styles.container, { paddingBottom: clearance }]}>
      <ActivityIndicator aria-label={label} size="large" color={color.accent} />
      <AppText aria-hidden tone="textMuted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
});
