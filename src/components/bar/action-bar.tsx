import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/constants/theme';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { navigateBack } from '../navigation/routes';
import { BarButton, type BarButtonProps } from './bar-button';
import { BarFrame } from './bar-frame';
import { BarGroup } from './bar-group';

interface ActionBarProps {
  primaryAction?: BarButtonProps;
}

/** The bottom bar of a pushed screen: back, the BarButtons in `children`, and the primary action. */
export function ActionBar({ primaryAction, children }: PropsWithChildren<ActionBarProps>) {
  const { buttonWidth } = useBarLayout();
  return (
    <BarFrame>
      <BarGroup style={{ width: buttonWidth }}>
        <BarButton icon="chevron-left" label="Back" caption={null} onPress={navigateBack} />
      </BarGroup>
      {children && (
        <BarGroup style={[styles.actions, !primaryAction && styles.trailingActions]}>
          {children}
        </BarGroup>
      )}
      {primaryAction && (
        <BarGroup isPrimary={!primaryAction.disabled} style={styles.primary}>
          <BarButton tone={primaryAction.disabled ? undefined : 'onAccent'} {...primaryAction} />
        </BarGroup>
      )}
    </BarFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, paddingHorizontal: space.xs },
  trailingActions: { maxWidth: 2 * size.bar + space.xxl },
  primary: { width: size.bar + space.xs },
});
