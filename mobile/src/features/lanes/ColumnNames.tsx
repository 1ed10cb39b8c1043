import type { Column } from '@tidelane/domain/model/column';
import { zip } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { Text } from '../../ui/Text';
import { BOARD_PADDING, COLUMN_GAP, type ColumnSpan } from '../board/layout/columnLayout';

export const COLUMN_NAMES_HEIGHT = 40;

interface ColumnNamesProps {
  columns: readonly Column[];
  spans: readonly ColumnSpan[];
}

/** The row of column names that stays above the lanes. */
export function ColumnNames({ columns, spans }: ColumnNamesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {zip(columns, spans).map(([column, span]) => (
        <Text
          key={column.id}
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={[styles.name, { width: span.size }]}
        >
          {column.name}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ fonts, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    height: COLUMN_NAMES_HEIGHT,
    paddingLeft: BOARD_PADDING,
    paddingBottom: spacing.xs,
  },
  name: { paddingHorizontal: COLUMN_GAP, fontFamily: fonts.bold },
}));
