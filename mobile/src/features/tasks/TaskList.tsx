import type { Task } from '@tidelane/domain/model/task';
import type { ReactElement } from 'react';
import { CardList } from '../../ui/CardList';
import { Touchable } from '../../ui/Touchable';
import { TaskCard } from './TaskCard';
import { useOpenTask } from './useOpenTask';

interface TaskListProps {
  tasks: readonly Task[];
  header?: ReactElement;
}

/** A screen's list of tasks from several projects. A tap opens the task. */
export function TaskList({ tasks, header }: TaskListProps): ReactElement {
  const openTask = useOpenTask();
  return (
    <CardList
      items={tasks}
      header={header}
      getKey={task => task.id}
      renderCard={task => (
        <Touchable onPress={() => openTask(task)}>
          <TaskCard task={task} isProjectShown />
        </Touchable>
      )}
    />
  );
}
