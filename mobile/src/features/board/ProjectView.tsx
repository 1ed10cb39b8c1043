import type { ComponentType, ReactElement } from 'react';
import { usePermission, useWorkspaceStatus } from '../../store/useWorkspace';
import { CalendarView } from '../calendar/CalendarView';
import { useFilteredTasks } from '../filter/useFilteredTasks';
import { LanesView } from '../lanes/LanesView';
import { LoadingState } from '../shell/LoadingState';
import type { ProjectViewProps } from '../tasks/taskProps';
import { TimelineView } from '../timeline/TimelineView';
import type { BoardView } from './boardViews';
import { ColumnsView } from './ColumnsView';

const VIEW_COMPONENTS: Record<BoardView, ComponentType<ProjectViewProps>> = {
  columns: ColumnsView,
  people: LanesView,
  calendar: CalendarView,
  timeline: TimelineView,
};

interface ChosenViewProps extends Pick<ProjectViewProps, 'projectId' | 'onOpenTask'> {
  view: BoardView;
}

/** The project's filtered tasks in the chosen view. */
export function ProjectView({ projectId, view, onOpenTask }: ChosenViewProps): ReactElement {
  const { tasks } = useFilteredTasks(projectId);
  const { areTasksLoaded } = useWorkspaceStatus();
  const canEdit = usePermission('edit_tasks', projectId);
  const ViewComponent = VIEW_COMPONENTS[view];
  if (!areTasksLoaded && tasks.length === 0) return <LoadingState />;
  return (
    <ViewComponent
      projectId={projectId}
      tasks={tasks}
      isReadOnly={!canEdit}
      onOpenTask={onOpenTask}
    />
  );
}
