import type { Task } from '@tidelane/domain/model/task';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardList } from '../../ui/CardList';
import { Touchable } from '../../ui/Touchable';
import { DeadlineCornerButton } from './DeadlineCornerButton';
import { TaskCard } from './TaskCard';
import { useOpenTask } from './useOpenTask';

interface TaskListProps {
  tasks: readonly Task[];
  header?: ReactElement;
  /** Gives each card a button that calls it. */
  onChangeDeadline?(task: Task): void;
}

/** A screen's list of tasks from several projects. A tap opens the task. */
export function TaskList({ tasks, header, onChangeDeadline }: TaskListProps): ReactElement {
  const openTask = useOpenTask();
  return (
    <CardList
      items={tasks}
      header={header}
      getKey={task => task.id}
      renderCard={task => (
        <View>
          <Touchable onPress={() => openTask(task)}>
            <TaskCard task={task} isProjectShown hasCornerButton={Boolean(onChangeDeadline)} />
          </Touchable>
          {onChangeDeadline && <DeadlineCornerButton task={task} onPress={onChangeDeadline} />}
        </View>
      )}
    />
  );
}
