import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { color, space } from '@/constants/theme';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { AppText } from './app-text';

export function Spinner({ label, detail }: { label: string; detail?: string }) {
  const { clearance } = useBarLayout();
  return (
    <View style={[styles.container, { paddingBottom: clearance }]}>
      <ActivityIndicator aria-label={label} size="large" color={color.accent} />
      <AppText variant="titleSmall" style={styles.label}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText tone="textMuted" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.margin },
  label: { marginTop: space.lg, textAlign: 'center' },
  detail: { marginTop: space.xs, textAlign: 'center' },
});
