import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import { useContext, useMemo } from 'react';
import { selectAssignableMembers, selectProjectColumns } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { ContentWidthContext } from '../../ui/useContentInsets';
import { getTasksByColumn } from '../board/boardSelectors';
import { getColumnLayout, type ColumnLayout } from '../board/layout/columnLayout';
import { useCollapsedIds } from '../board/layout/useCollapsedIds';
import { listLanes, type Lane } from './laneRows';

export interface LaneBoard {
  columns: Column[];
  layout: ColumnLayout;
  tasksByColumn: Map<string, Task[]>;
  lanes: Lane[];
  toggleCollapsed(laneKey: string): void;
}

/** Arranges the project's filtered `tasks` by assignee and by column. */
export function useLanes(projectId: string, tasks: Task[]): LaneBoard {
  const viewportWidth = useContext(ContentWidthContext);
  const columns = useDocuments(tables => selectProjectColumns(tables, projectId));
  const members = useDocuments(selectAssignableMembers);
  const tasksByColumn = useDocuments(tables => getTasksByColumn(tasks, tables.columns));
  const [collapsedKeys, toggleCollapsed] = useCollapsedIds(`board/${projectId}/collapsedLanes`);

  const layout = useMemo(() => getColumnLayout(columns, viewportWidth), [columns, viewportWidth]);
  const lanes = useMemo(() => {
    const columnTasks = columns.map(column => tasksByColumn.get(column.id) ?? []);
    return listLanes(members, columnTasks, collapsedKeys);
  }, [collapsedKeys, columns, members, tasksByColumn]);

  return { columns, layout, tasksByColumn, lanes, toggleCollapsed };
}
