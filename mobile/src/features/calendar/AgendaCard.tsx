import type { Task } from '@tidelane/domain/model/task';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/createStyles';
import { Draggable } from '../drag/Draggable';
import type { LiftItem } from '../drag/useDrag';
import { DeadlineCornerButton } from '../tasks/DeadlineCornerButton';
import { TaskCard } from '../tasks/TaskCard';

/** The props that every card of the list shares. */
export interface AgendaCardOptions {
  isReadOnly: boolean;
  isProjectShown: boolean;
  onOpenTask(task: Task): void;
  onLiftTask: LiftItem<Task>;
}

interface AgendaCardProps extends AgendaCardOptions {
  task: Task;
  isLifted: boolean;
  onChangeDeadline(task: Task): void;
}

/** A card that can be dragged onto a day. Its corner button does the same without a drag. */
export const AgendaCard = memo(function AgendaCard({
  task,
  isLifted,
  isReadOnly,
  isProjectShown,
  onOpenTask,
  onLiftTask,
  onChangeDeadline,
}: AgendaCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isLifted && styles.lifted]}>
      <Draggable
        testID={`card:${task.title}`}
        onPress={() => onOpenTask(task)}
        onLift={isReadOnly ? undefined : view => onLiftTask(task, view)}
      >
        <TaskCard task={task} isProjectShown={isProjectShown} hasCornerButton={!isReadOnly} />
      </Draggable>
      {!isReadOnly && <DeadlineCornerButton task={task} onPress={onChangeDeadline} />}
    </View>
  );
});

const useStyles = createStyles(({ opacities, spacing }) => ({
  row: { paddingBottom: spacing.sm },
  lifted: { opacity: opacities.disabled },
}));
