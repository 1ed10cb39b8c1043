import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../../ui/CardSegment';
import { Text } from '../../../ui/Text';
import { GRID_MAX_FONT_SCALE, useGridLayout } from './useGridLayout';
import type { GridColumn } from './useWorkloadColumns';

interface ColumnHeadingsProps {
  columns: GridColumn[];
}

/** The dates above the cells. Hidden from screen readers, since each cell names its column. */
export function ColumnHeadings({ columns }: ColumnHeadingsProps): ReactElement {
  const { nameWidth, padding } = useGridLayout();
  return (
    <CardSegment
      aria-hidden
      style={[styles.row, { paddingLeft: padding + nameWidth, paddingRight: padding }]}
    >
      {columns.map(column => (
        <Text
          key={column.key}
          variant="overline"
          color={column.isCurrent ? 'brand' : 'muted'}
          align="center"
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={styles.heading}
        >
          {column.heading}
        </Text>
      ))}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  heading: { flex: 1 },
});
