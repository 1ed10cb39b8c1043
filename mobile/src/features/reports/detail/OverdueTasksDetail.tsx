import { ReportScope } from '@tidelane/domain/reports/reportFilter';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { ReportDetailParams } from '../../../store/reportRoutes';
import { selectActiveTasks, selectProjects } from '../../../store/selectors';
import { useDocuments } from '../../../store/useDocuments';
import { useToday } from '../../../store/useToday';
import { useWorkspaceStatus } from '../../../store/useWorkspace';
import { LoadingState } from '../../shell/LoadingState';
import { TasksDetail } from './TasksDetail';

/** The overdue tasks that pass the report's filter, by deadline. The range does not apply. */
export function OverdueTasksDetail({ title, selection }: ReportDetailParams): ReactElement {
  const today = useToday();
  const { areTasksLoaded } = useWorkspaceStatus();
  const scope = new ReportScope(useDocuments(selectProjects), selection.filter);
  const tasks = useDocuments(selectActiveTasks).filter(task => scope.includesOverdue(task, today));
  return (
    <TasksDetail
      title={title}
      periodText="As of today"
      tasks={areTasksLoaded ? sortBy(tasks, ['due_date', 'title']) : undefined}
      fallback={<LoadingState />}
    />
  );
}
