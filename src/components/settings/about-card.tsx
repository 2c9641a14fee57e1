import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from '../ui/app-text';
import { Emblem } from '../ui/emblem';
import { surfaces } from '../ui/surfaces';

export function AboutCard() {
  return (
    <View style={[surfaces.card, styles.card]}>
      <View style={styles.identity}>
        <Emblem isBrand size="small" />
        <View style={styles.name}>
          <AppText role="heading" aria-label="About Pilcrow" variant="titleSmall">
            Pilcrow
          </AppText>
          <AppText variant="caption" tone="textMuted">
            Version {Constants.expoConfig?.version}
          </AppText>
        </View>
      </View>
      <AppText tone="textMuted">
        Pilcrow works offline. Your texts and Readings are stored on this phone and nowhere else.
        There is no backup: removing the app removes your library.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.margin },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  name: { flex: 1 },
});
