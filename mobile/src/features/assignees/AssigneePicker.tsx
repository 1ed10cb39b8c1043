import type { Task } from '@tidelane/domain/model/task';
import type { TaskChanges } from '@tidelane/domain/taskEdits/editTask';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { FC } from 'react';

/** Makes `children` the trigger of the assignee dropdown. Cheap until pressed: cards mount it. */
export const AssigneePicker: FC<{
  tasks: Task[];
  onChange(changes: TaskChanges): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}> = () => null;
