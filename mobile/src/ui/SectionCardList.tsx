import { FlashList } from '@shopify/flash-list';
import { chunk, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardSegment } from './CardSegment';
import { createStyles } from './createStyles';
import { useContentInsets } from './useContentInsets';
import { useLayout } from './useLayout';

export interface CardSection<Item> {
  key: string;
  header: ReactElement;
  items: readonly Item[];
}

interface SectionCardListProps<Item> {
  /** A section with no items is not shown. */
  sections: readonly CardSection<Item>[];
  renderItem(item: Item): ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

type Row<Item> =
  | { kind: 'header'; key: string; header: ReactElement }
  | { kind: 'items'; key: string; items: Item[]; isFirst: boolean; isLast: boolean };

const TABLET_COLUMN_COUNT = 2;

/** The scrolling content of a `Screen` as recycled rows, with one card for each section. */
export function SectionCardList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  footer,
  emptyState,
}: SectionCardListProps<Item>): ReactElement {
  const styles = useStyles();
  const contentInsets = useContentInsets('wide');
  const columnCount = useLayout().isTablet ? TABLET_COLUMN_COUNT : 1;

  function renderRow(row: Row<Item>): ReactElement {
    if (row.kind === 'header') return <View style={styles.header}>{row.header}</View>;
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast} style={styles.row}>
        {!row.isFirst && <View style={styles.divider} />}
        {range(columnCount).map(index => {
          const item = row.items[index];
          return (
            <View key={index} style={styles.cell}>
              {item && renderItem(item)}
            </View>
          );
        })}
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={sections.flatMap(section => listRows(section, columnCount))}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.listHeader}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentInsets}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function listRows<Item extends { id: string }>(
  { key, header, items }: CardSection<Item>,
  columnCount: number,
): Row<Item>[] {
  const itemRows = chunk(items, columnCount).map((rowItems, index, chunks): Row<Item> => ({
    kind: 'items',
    key: rowItems.map(item => item.id).join(),
    items: rowItems,
    isFirst: index === 0,
    isLast: index === chunks.length - 1,
  }));
  return items.length > 0 ? [{ kind: 'header', key, header }, ...itemRows] : [];
}

const useStyles = createStyles(({ colors, spacing }) => ({
  listHeader: { paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.lg },
  cell: { flex: 1, justifyContent: 'center' },
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: 1,
    backgroundColor: colors.border,
  },
}));
