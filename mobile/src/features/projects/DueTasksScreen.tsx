import { formatCount } from '@tidelane/domain/formatCount';
import type { Task } from '@tidelane/domain/model/task';
import { sortBy } from 'es-toolkit';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../store/routes';
import { useDocuments } from '../../store/useDocuments';
import { usePermission } from '../../store/useWorkspace';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { DeadlineSheet } from '../calendar/DeadlineSheet';
import { TaskList } from '../tasks/TaskList';
import { useDueTasks } from './useDueTasks';

const TEXTS = {
  overdue: { title: 'Overdue', emptyTitle: 'Nothing is overdue' },
  thisWeek: { title: 'Due this week', emptyTitle: 'Nothing more is due this week' },
};

/** The tasks behind one of the Project list's stat tiles, by deadline. */
export function DueTasksScreen({ navigation, route }: ScreenProps<'DueTasks'>): ReactElement {
  const { title, emptyTitle } = TEXTS[route.params.kind];
  const tasks = useDueTasks()[route.params.kind];
  const sortedTasks = useMemo(() => sortBy(tasks, ['due_date', 'title']), [tasks]);
  const canEdit = usePermission('edit_tasks');
  const [editedTaskId, setEditedTaskId] = useState<string>();
  const editedTask = useDocuments(tables => tables.tasks.get(editedTaskId ?? ''));
  const editDeadline = (task: Task): void => setEditedTaskId(task.id);

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={formatCount(tasks.length, 'task')}
          onBack={navigation.goBack}
        />
      }
    >
      {tasks.length > 0 ? (
        <TaskList tasks={sortedTasks} onChangeDeadline={canEdit ? editDeadline : undefined} />
      ) : (
        <EmptyState
          icon={CalendarCheck}
          title={emptyTitle}
          message="Open tasks with a deadline show up here."
        />
      )}
      {editedTask && <DeadlineSheet task={editedTask} onClose={() => setEditedTaskId(undefined)} />}
    </Screen>
  );
}
