import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import { useContext, useMemo } from 'react';
import { selectProjectColumns } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { usePermission } from '../../store/useWorkspace';
import { ContentWidthContext } from '../../ui/useContentInsets';
import { getTasksByColumn, selectTasksByColumn } from './boardSelectors';
import { getColumnLayout, type ColumnLayout } from './layout/columnLayout';
import { useSavedIds } from './layout/useSavedIds';

export interface Board {
  columns: Column[];
  layout: ColumnLayout;
  /** The tasks that pass the filter. Without a filter, this is `allTasksByColumn` itself. */
  tasksByColumn: Map<string, Task[]>;
  allTasksByColumn: Map<string, Task[]>;
  canManageColumns: boolean;
  collapsedIds: string[];
  toggleCollapsed(columnId: string): void;
}

/** Arranges the project's filtered `tasks` in its columns. */
export function useBoard(projectId: string, tasks: Task[]): Board {
  const viewportWidth = useContext(ContentWidthContext);
  const columns = useDocuments(tables => selectProjectColumns(tables, projectId));
  const tasksByColumn = useDocuments(tables => getTasksByColumn(tasks, tables.columns));
  const allTasksByColumn = useDocuments(tables => selectTasksByColumn(tables, projectId));
  const canManageColumns = usePermission('manage_columns', projectId);
  const [collapsedIds, toggleCollapsed] = useSavedIds(`board/${projectId}/collapsedColumns`);

  const layout = useMemo(
    () => getColumnLayout(columns, viewportWidth, { collapsedIds, hasAddButton: canManageColumns }),
    [canManageColumns, collapsedIds, columns, viewportWidth],
  );

  return {
    columns,
    layout,
    tasksByColumn,
    allTasksByColumn,
    canManageColumns,
    collapsedIds,
    toggleCollapsed,
  };
}
