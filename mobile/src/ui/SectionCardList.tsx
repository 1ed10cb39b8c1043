import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { CardSegment } from './CardSegment';
import { createStyles } from './createStyles';
import { Grid } from './Grid';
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

/** The scrolling content of a `Screen` as recycled rows: a card per section, or a grid on a tablet. */
export function SectionCardList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  footer,
  emptyState,
}: SectionCardListProps<Item>): ReactElement {
  const styles = useStyles();
  const contentInsets = useContentInsets('wide');
  const { isTablet } = useLayout();
  const columnCount = isTablet ? TABLET_COLUMN_COUNT : 1;

  function renderRow(row: Row<Item>): ReactElement {
    if (row.kind === 'header') return <View style={styles.header}>{row.header}</View>;
    if (isTablet) {
      return (
        <View style={styles.gridRow}>
          <Grid tabletColumnCount={TABLET_COLUMN_COUNT}>
            {row.items.map((item, index) => (
              <Card key={index} padding="none" style={styles.gridCard}>
                {renderItem(item)}
              </Card>
            ))}
          </Grid>
        </View>
      );
    }
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {!row.isFirst && <View style={styles.divider} />}
        {row.items.map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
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
  gridRow: { paddingBottom: spacing.md },
  gridCard: { flexGrow: 1, justifyContent: 'center' },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
