import type { Task } from '@tidelane/domain/model/task';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommands } from '../../store/useCommands';
import { Touchable } from '../../ui/Touchable';
import { AssigneePicker } from '../assignees/AssigneePicker';
import { SelectableCard } from '../selection/SelectableCard';
import { useIsSelecting } from '../selection/selectionStore';
import { TaskCard } from '../tasks/TaskCard';

interface BoardCardProps {
  task: Task;
  isReadOnly: boolean;
  onOpenTask(task: Task): void;
}

/** A card that opens its task. A tap on its avatars opens the assignee picker instead. */
export function BoardCard({ task, isReadOnly, onOpenTask }: BoardCardProps): ReactElement {
  const { dispatch } = useCommands();
  if (useIsSelecting()) {
    return (
      <View testID={`card:${task.title}`}>
        <SelectableCard task={task} />
      </View>
    );
  }
  return (
    <View testID={`card:${task.title}`}>
      <Touchable onPress={() => onOpenTask(task)}>
        <TaskCard task={task} />
      </Touchable>
      {!isReadOnly && task.assignee_ids.length > 0 && (
        <AssigneePicker
          tasks={[task]}
          onChange={changes => dispatch('task.update', { ...getEditBase(task), changes })}
          style={styles.assignees}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  assignees: { position: 'absolute', right: 0, bottom: 0, width: 64, height: 44 },
});
