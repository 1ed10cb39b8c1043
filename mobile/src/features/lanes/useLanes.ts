import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import { useContext, useMemo } from 'react';
import { selectAssignableMembers, selectProjectColumns } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { ContentWidthContext } from '../../ui/useContentInsets';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useLayout } from '../../ui/useLayout';
import { useStableCallback } from '../../ui/useStableCallback';
import { getTasksByColumn } from '../board/boardSelectors';
import { getColumnLayout, type ColumnLayout } from '../board/layout/columnLayout';
import { useSavedIds } from '../board/layout/useSavedIds';
import { listLanes, type Lane } from './laneRows';
import { listPreviewColumnIndexes } from './listPreviewColumnIndexes';

export interface LaneBoard {
  columns: Column[];
  layout: ColumnLayout;
  tasksByColumn: Map<string, Task[]>;
  lanes: Lane[];
  toggleCollapsed(laneKey: string): void;
  toggleCell(laneKey: string, columnIndex: number): void;
}

/** Arranges the project's filtered `tasks` by assignee and by column. */
export function useLanes(projectId: string, tasks: Task[]): LaneBoard {
  const viewportWidth = useContext(ContentWidthContext);
  const columns = useDocuments(tables => selectProjectColumns(tables, projectId));
  const members = useDocuments(selectAssignableMembers);
  const tasksByColumn = useDocuments(tables => getTasksByColumn(tasks, tables.columns));
  const [collapsedKeys, toggleCollapsed] = useSavedIds(`board/${projectId}/collapsedLanes`);
  const [expandedCellIds, toggleCellId] = useSavedIds(`board/${projectId}/expandedCells`);
  const { isTablet } = useLayout();
  const isCompact = !useIsLargeText() && !isTablet;

  const layout = useMemo(
    () => getColumnLayout(columns, viewportWidth, { isCompact }),
    [columns, isCompact, viewportWidth],
  );
  const lanes = useMemo(() => {
    const columnTasks = columns.map(column => tasksByColumn.get(column.id) ?? []);
    const previewColumnIndexes = listPreviewColumnIndexes(columns, layout);
    return listLanes(members, columnTasks, {
      previewColumnIndexes,
      collapsedKeys,
      isCellExpanded: (laneKey, index) =>
        expandedCellIds.includes(getCellId(laneKey, columns[index])),
    });
  }, [collapsedKeys, columns, expandedCellIds, layout, members, tasksByColumn]);
  const toggleCell = useStableCallback((laneKey: string, columnIndex: number) =>
    toggleCellId(getCellId(laneKey, columns[columnIndex])),
  );

  return { columns, layout, tasksByColumn, lanes, toggleCollapsed, toggleCell };
}

function getCellId(laneKey: string, column: Column | undefined): string {
  return `${laneKey}/${column?.id}`;
}
