import { formatCount } from '@tidelane/domain/formatCount';
import type { Task } from '@tidelane/domain/model/task';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../store/routes';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { ScreenScrollView } from '../../../ui/ScreenScrollView';
import { TaskList } from '../../tasks/TaskList';

interface TasksDetailProps {
  title: string;
  periodText: string;
  tasks: Task[] | undefined;
  /** Shown while `tasks` is undefined. */
  fallback: ReactElement;
}

/** A screen that lists the tasks behind a figure. */
export function TasksDetail({
  title,
  periodText,
  tasks,
  fallback,
}: TasksDetailProps): ReactElement {
  const navigation = useAppNavigation();
  const subtitle = tasks ? `${formatCount(tasks.length, 'task')} · ${periodText}` : periodText;
  return (
    <Screen header={<ScreenHeader title={title} subtitle={subtitle} onBack={navigation.goBack} />}>
      {!tasks && <ScreenScrollView>{fallback}</ScreenScrollView>}
      {tasks?.length === 0 && (
        <EmptyState
          icon={ListChecks}
          title="No tasks"
          message="Go back to choose another range or filter."
        />
      )}
      {tasks && tasks.length > 0 && <TaskList tasks={tasks} />}
    </Screen>
  );
}
