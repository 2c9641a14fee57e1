import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, space } from '@/constants/theme';

import { FontScaleLimit } from './font-scale-limit';
import { Screen } from './screen';
import { ScreenTitle } from './screen-title';

interface TabScreenProps {
  title: string;
  detail?: string;
  /** Stays under the title while `children` scroll. */
  accessory?: ReactNode;
}

export function TabScreen({
  title,
  detail,
  accessory,
  children,
}: PropsWithChildren<TabScreenProps>) {
  return (
    <Screen>
      <FontScaleLimit value={maxFontScale.title}>
        <View style={styles.header}>
          <ScreenTitle title={title} detail={detail} />
          {accessory}
        </View>
      </FontScaleLimit>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.lg, paddingHorizontal: space.margin },
});
