import { spacing } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../store/useToday';
import { CardSegment } from '../../../ui/CardSegment';
import { Text } from '../../../ui/Text';
import { useLayout } from '../../../ui/useLayout';
import { AssigneeAvatar } from '../AssigneeAvatar';
import type { Assignee } from '../useTeam';
import { CountCell } from './CountCell';
import { GRID_MAX_FONT_SCALE, useGridLayout } from './useGridLayout';
import type { GridColumn } from './useWorkloadColumns';
import { getAssigneeCell, getCellKey } from './workloadRows';

interface AssigneeRowProps {
  assignee: Assignee;
  columns: GridColumn[];
  expandedCellKey: string | null;
  /** Null collapses the expanded cell. */
  onExpandCell(cellKey: string | null): void;
}

/** One person's row of the workload grid. */
export function AssigneeRow({
  assignee,
  columns,
  expandedCellKey,
  onExpandCell,
}: AssigneeRowProps): ReactElement {
  const { nameWidth, padding } = useGridLayout();
  const { isTablet } = useLayout();
  const today = useToday();

  function renderCell(column: GridColumn, index: number): ReactElement {
    const cellKey = getCellKey(assignee, column);
    const isExpanded = cellKey === expandedCellKey;
    return (
      <CountCell
        key={index}
        assigneeName={assignee.name}
        column={column}
        cell={getAssigneeCell(assignee, column, today)}
        isExpanded={isExpanded}
        onPress={() => onExpandCell(isExpanded ? null : cellKey)}
      />
    );
  }

  return (
    <CardSegment style={[isTablet && styles.row, { paddingHorizontal: padding }]}>
      <View style={[styles.assignee, isTablet ? { width: nameWidth } : styles.aboveCells]}>
        <AssigneeAvatar assignee={assignee} size="small" />
        <Text
          variant={isTablet ? 'bodyStrong' : 'captionStrong'}
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={styles.name}
        >
          {assignee.name}
        </Text>
      </View>
      <View style={styles.cells}>{columns.map(renderCell)}</View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  assignee: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  aboveCells: { padding: spacing.xxs, paddingTop: spacing.sm },
  cells: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  name: { flexShrink: 1 },
});
