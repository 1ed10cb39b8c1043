import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from './createStyles';
import { useContentInsets } from './useContentInsets';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderCard(item: Item): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?(): void;
}

/** The scrolling content of a `Screen` as a recycled list of cards. */
export function CardList<Item>({
  items,
  getKey,
  renderCard,
  header,
  footer,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  const contentInsets = useContentInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.row}>{renderCard(item)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      contentContainerStyle={contentInsets}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ row: { paddingBottom: spacing.sm } }));
