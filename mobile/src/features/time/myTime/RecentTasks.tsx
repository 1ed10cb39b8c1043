import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import type { ReactElement } from 'react';
import { selectActiveTasks } from '../../../store/selectors';
import { useDocuments } from '../../../store/useDocuments';
import { ListRow } from '../../../ui/ListRow';
import { RowGroup } from '../entries/RowGroup';
import { TaskTimerButton } from '../TaskTimerButton';
import { listEntryTasks } from './listEntryTasks';

const MAX_TASK_COUNT = 5;

interface RecentTasksProps {
  entries: TimeEntry[];
}

/** The tasks of `entries`, each with a button that restarts it. */
export function RecentTasks({ entries }: RecentTasksProps): ReactElement | null {
  const projectsById = useDocuments(tables => tables.projects);
  const tasks = listEntryTasks(entries, useDocuments(selectActiveTasks)).slice(0, MAX_TASK_COUNT);
  if (tasks.length === 0) return null;
  return (
    <RowGroup title="Recent tasks">
      {tasks.map(task => (
        <ListRow
          key={task.id}
          title={task.title}
          subtitle={projectsById.get(task.project_id)?.name}
          actions={<TaskTimerButton task={task} variant="icon" />}
        />
      ))}
    </RowGroup>
  );
}
