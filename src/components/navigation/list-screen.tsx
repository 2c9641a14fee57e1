import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { ActionBar } from '../bar/action-bar';
import { Screen } from '../ui/screen';
import { ScreenTitle, type ScreenTitleProps } from '../ui/screen-title';
import { VirtualList } from '../ui/virtual-list';

interface ListScreenProps<Item> extends ScreenTitleProps {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  gap?: number;
  /** Appears between the title and the items. */
  header?: ReactNode;
  /** Replaces the list while `items` is empty. */
  emptyState?: ReactNode;
  /** BarButtons for the bottom bar. */
  actions?: ReactNode;
}

/** A pushed screen with a large title that scrolls away with its list. */
export function ListScreen<Item>({
  items,
  renderItem,
  gap,
  header,
  emptyState,
  actions,
  ...titleProps
}: ListScreenProps<Item>) {
  const heading = (
    <>
      <View style={styles.title}>
        <ScreenTitle {...titleProps} />
      </View>
      {header}
    </>
  );

  return (
    <Screen>
      {items.length === 0 && emptyState ? (
        <>
          <View style={styles.heading}>{heading}</View>
          {emptyState}
        </>
      ) : (
        <VirtualList
          data={items}
          gap={gap}
          compactTitle={titleProps.title}
          keyExtractor={(_, index) => String(index)}
          ListHeaderComponent={heading}
          renderItem={({ item }) => renderItem(item)}
        />
      )}
      <ActionBar>{actions}</ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: space.md },
  heading: { paddingTop: space.md, paddingHorizontal: space.margin },
});
