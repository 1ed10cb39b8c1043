import type { Task } from '@tidelane/domain/model/task';
import type { TaskChanges } from '@tidelane/domain/taskEdits/editTask';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SelectBase } from '../../ui/dropdown/SelectBase';
import { Touchable } from '../../ui/Touchable';
import { useAssigneeSelection } from './useAssigneeSelection';

interface AssigneePickerProps {
  tasks: Task[];
  /** Called at each toggle, with the one assignee to add to or remove from all of `tasks`. */
  onChange(changes: TaskChanges): void;
  /** Removes the trigger but keeps an open list, as when a card loses its last avatar. */
  isTriggerHidden?: boolean;
  style?: StyleProp<ViewStyle>;
  /** The trigger's content, which is also its accessible name. */
  children?: ReactNode;
}

/** Makes `children` the trigger of the assignee dropdown. Cheap until pressed: cards mount it. */
export function AssigneePicker({
  tasks,
  onChange,
  isTriggerHidden = false,
  style,
  children,
}: AssigneePickerProps): ReactElement {
  const [openedTaskId, setOpenedTaskId] = useState<string>();
  const [resetCount, setResetCount] = useState(0);
  const selection = useAssigneeSelection(openedTaskId ? tasks : [], onChange);

  // A recycled row must close its list, or the next toggle would change another task.
  if (openedTaskId && !tasks.some(task => task.id === openedTaskId)) {
    setOpenedTaskId(undefined);
    setResetCount(resetCount + 1);
  }

  function renderTrigger(openList: () => void): ReactElement | null {
    if (isTriggerHidden) return null;
    const handlePress = (): void => {
      setOpenedTaskId(tasks[0]?.id);
      openList();
    };
    return (
      <Touchable
        aria-label={children ? undefined : 'Change assignees'}
        onPress={handlePress}
        style={styles.trigger}
      >
        {children}
      </Touchable>
    );
  }

  return (
    <SelectBase
      key={resetCount}
      {...selection}
      label="Assignees"
      isMultiple
      isSearchable
      style={!isTriggerHidden && style}
      renderTrigger={renderTrigger}
    />
  );
}

const styles = StyleSheet.create({ trigger: { justifyContent: 'center' } });
