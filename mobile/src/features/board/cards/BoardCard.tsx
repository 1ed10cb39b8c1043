import type { Task } from '@tidelane/domain/model/task';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { sizes } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommands } from '../../../store/useCommands';
import { AssigneePicker } from '../../assignees/AssigneePicker';
import { Draggable } from '../../drag/Draggable';
import type { LiftItem } from '../../drag/useDrag';
import { SelectableCard } from '../../selection/SelectableCard';
import { useIsSelecting } from '../../selection/selectionStore';
import { TaskCard } from '../../tasks/TaskCard';
import type { MoveAction } from './moveActions';

const AVATAR_STEP = 21;
const MAX_AVATAR_COUNT = 4;

interface BoardCardProps {
  task: Task;
  /** Spoken by a screen reader after the card's content. */
  hint?: string;
  isReadOnly: boolean;
  moveActions: readonly MoveAction[];
  onOpen(task: Task): void;
  onLift: LiftItem<Task>;
  onMoveAction(task: Task, actionName: string): void;
}

/** A card that a tap opens and a long press lifts. A tap on its avatars changes the assignees. */
export function BoardCard(props: BoardCardProps): ReactElement {
  const isSelecting = useIsSelecting();
  return (
    <View testID={`card:${props.task.title}`}>
      {isSelecting ? <SelectableCard task={props.task} /> : <CardControls {...props} />}
    </View>
  );
}

function CardControls({
  task,
  hint,
  isReadOnly,
  moveActions,
  onOpen,
  onLift,
  onMoveAction,
}: BoardCardProps): ReactElement {
  const { dispatch } = useCommands();
  const avatarCount = Math.min(task.assignee_ids.length, MAX_AVATAR_COUNT);
  return (
    <>
      <Draggable
        accessibilityHint={hint}
        accessibilityActions={isReadOnly ? undefined : moveActions}
        onAccessibilityAction={event => onMoveAction(task, event.nativeEvent.actionName)}
        onPress={() => onOpen(task)}
        onLift={isReadOnly ? undefined : view => onLift(task, view)}
      >
        <TaskCard task={task} />
      </Draggable>
      {!isReadOnly && (
        <AssigneePicker
          isTriggerHidden={avatarCount === 0}
          tasks={[task]}
          onChange={changes => dispatch('task.update', { ...getEditBase(task), changes })}
          style={[styles.assignees, { width: sizes.touchTarget + (avatarCount - 1) * AVATAR_STEP }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ assignees: { position: 'absolute', right: 0, bottom: 0 } });
