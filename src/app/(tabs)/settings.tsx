import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AboutCard } from '@/components/settings/about-card';
import { ClearDataRows } from '@/components/settings/clear-data-rows';
import { MenuRow } from '@/components/ui/menu-row';
import { ScrollArea } from '@/components/ui/scroll-area';
import { SectionLabel } from '@/components/ui/section-label';
import { surfaces } from '@/components/ui/surfaces';
import { TabScreen } from '@/components/ui/tab-screen';
import { space } from '@/constants/theme';

export default function SettingsRoute() {
  return (
    <TabScreen title="Settings">
      <ScrollArea>
        <AboutCard />
        <View style={surfaces.field}>
          <MenuRow
            isInset
            icon="rotate-ccw"
            label="Replay onboarding"
            onPress={() => router.navigate('/onboarding')}
          />
        </View>
        <SectionLabel style={styles.label}>Delete data</SectionLabel>
        <ClearDataRows />
      </ScrollArea>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: space.md },
});
