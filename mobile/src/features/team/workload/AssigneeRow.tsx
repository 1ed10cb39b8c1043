import { getFirstName } from '@tidelane/domain/profile/getFirstName';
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
  const shortName = assignee.member ? getFirstName(assignee.name) : 'None';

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
    <CardSegment style={[styles.row, { paddingHorizontal: padding }]}>
      <View style={[styles.assignee, isTablet && styles.wideAssignee, { width: nameWidth }]}>
        <AssigneeAvatar assignee={assignee} size="small" />
        <Text
          variant={isTablet ? 'bodyStrong' : 'micro'}
          color={isTablet ? 'default' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={styles.name}
        >
          {isTablet ? assignee.name : shortName}
        </Text>
      </View>
      {columns.map(renderCell)}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  assignee: { alignItems: 'center' },
  wideAssignee: { flexDirection: 'row', gap: spacing.sm },
  name: { flexShrink: 1 },
});
