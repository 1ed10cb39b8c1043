import type { Task } from '@tidelane/domain/model/task';
import { getTaskRange } from '@tidelane/domain/scheduling/taskRange';
import { isOpen, isOverdue } from '@tidelane/domain/tasks/progress';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../store/useToday';
import { Graphic } from '../../ui/Graphic';
import { useDatesLabel } from '../calendar/useDatesLabel';
import { Draggable } from '../drag/Draggable';
import type { LiftItem } from '../drag/useDrag';
import { getBarEdges, getBarFrame, type Axis } from './barGeometry';
import { BarLabel } from './BarLabel';
import { rowStyles } from './rowStyles';
import { TaskBar } from './TaskBar';

interface TimelineRowProps {
  task: Task;
  axis: Axis;
  isReadOnly: boolean;
  onPress(task: Task): void;
  onLift: LiftItem<Task>;
}

/** A task's title above its bar. The whole row is the touch target. */
export const TimelineRow = memo(function TimelineRow({
  task,
  axis,
  isReadOnly,
  onPress,
  onLift,
}: TimelineRowProps): ReactElement {
  const describeDates = useDatesLabel();
  const isLate = isOverdue(task, useToday());
  const range = getTaskRange(task);
  const edges = range && getBarEdges(range, axis);
  const title = isLate ? `Overdue · ${task.title}` : task.title;
  const titleColor = isOpen(task) ? 'default' : 'muted';
  const status = isOpen(task) ? `${task.priority} priority` : 'done';

  return (
    <Draggable
      testID={`timeline-row:${task.title}`}
      onPress={() => onPress(task)}
      onLift={isReadOnly || !edges ? undefined : view => onLift(task, view)}
      style={rowStyles.row}
    >
      <BarLabel text={title} color={isLate ? 'danger' : titleColor} left={edges?.left ?? 0} />
      {edges && (
        <Graphic label={`${describeDates(task)}, ${status}`} style={rowStyles.track}>
          <View style={[rowStyles.bar, getBarFrame(edges, axis)]}>
            <TaskBar task={task} edges={edges} axis={axis} hasHandles={!isReadOnly} />
          </View>
        </Graphic>
      )}
    </Draggable>
  );
});
