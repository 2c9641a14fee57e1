import { useTabTrigger } from 'expo-router/ui';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/constants/theme';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { openNewText } from '../navigation/routes';
import { TAB_LIST_PROPS } from '../ui/tab-list-props';
import { BarButton } from './bar-button';
import { BarFrame } from './bar-frame';
import { BarGroup } from './bar-group';

export const TABS = [
  { name: 'library', href: '/', label: 'Library', icon: 'book-open' },
  { name: 'readings', href: '/readings', label: 'Readings', icon: 'feather' },
  { name: 'settings', href: '/settings', label: 'Settings', icon: 'sliders' },
] as const;

export function TabBar() {
  const { buttonWidth } = useBarLayout();
  const { getTrigger, switchTab } = useTabTrigger({ name: 'library' });

  return (
    <BarFrame>
      {/* Both side slots keep their width, so that the tabs never shift. */}
      <View style={[styles.slot, { width: buttonWidth }]} />
      <BarGroup {...TAB_LIST_PROPS} style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const isSelected = getTrigger(name)?.isFocused ?? false;
          return (
            <BarButton
              key={name}
              role="tab"
              aria-selected={isSelected}
              icon={icon}
              label={label}
              tone={isSelected ? 'accent' : 'textMuted'}
              onPress={() => switchTab(name, {})}
            />
          );
        })}
      </BarGroup>
      <View style={[styles.slot, { width: buttonWidth }]}>
        {getTrigger('library')?.isFocused && (
          <BarGroup isPrimary>
            <BarButton
              icon="plus"
              label="Add text"
              caption={null}
              tone="onAccent"
              onPress={() => openNewText()}
            />
          </BarGroup>
        )}
      </View>
    </BarFrame>
  );
}

const styles = StyleSheet.create({
  slot: { pointerEvents: 'box-none' },
  tabs: { flex: 1, maxWidth: size.tabGroup, paddingHorizontal: space.xs },
});
