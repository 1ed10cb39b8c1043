import { countDaysBetween, type DayRange } from '@tidelane/domain/days';
import type { Day } from '@tidelane/domain/model/base';
import type { Task } from '@tidelane/domain/model/task';
import { getTaskRange, hasBothDates, type RangePart } from '@tidelane/domain/scheduling/taskRange';
import { sizes } from '@tidelane/theme';
import { useCallback } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { useDrag, type Drag, type LiftItem } from '../drag/useDrag';
import { useTargetHaptic } from '../drag/useTargetHaptic';
import { CHART_PADDING, findBarPart, getBarEdges, type Axis } from './barGeometry';

export interface LiftedBar {
  task: Task;
  range: DayRange;
  part: RangePart;
  /** The first day of the axis at the moment of the lift. */
  axisStart: Day;
}

export interface TimelineDrag {
  drag: Drag<LiftedBar>;
  /** The finger's movement, in whole days. */
  draggedDayCount: DerivedValue<number>;
  /** How far the axis has scrolled since the lift. */
  scrolledDayCount: number;
  liftTask: LiftItem<Task>;
  getTarget(): number;
}

/** Tracks a bar, or one of its ends, that is dragged along `axis`. */
export function useTimelineDrag(axis: Axis): TimelineDrag {
  const drag = useDrag<LiftedBar>();
  const { areaRef, lift, liftItem, pointer, touchOrigin } = drag;
  const { dayWidth } = axis;

  const draggedDayCount = useDerivedValue(() =>
    Math.round((pointer.get()?.translation.x ?? 0) / dayWidth),
  );
  useTargetHaptic(useDerivedValue(() => pointer.get() && String(draggedDayCount.get())));

  const liftTask = useCallback<LiftItem<Task>>(
    (task, rowView) => {
      const origin = touchOrigin.get();
      const range = getTaskRange(task);
      if (!areaRef.current || !origin || !range) return;
      const area = areaRef.current.getBoundingClientRect();
      const row = rowView.getBoundingClientRect();
      const isOnTitle = area.y + origin.y < row.bottom - sizes.touchTarget;
      const axisX = area.x + origin.x - row.x - CHART_PADDING;
      const part =
        isOnTitle || !hasBothDates(task) ? 'both' : findBarPart(getBarEdges(range, axis), axisX);
      liftItem({ task, range, part, axisStart: axis.range.from }, rowView);
    },
    [areaRef, axis, liftItem, touchOrigin],
  );

  const getTarget = useCallback(() => {
    'worklet';
    return draggedDayCount.get();
  }, [draggedDayCount]);

  const scrolledDayCount = lift ? countDaysBetween(lift.item.axisStart, axis.range.from) : 0;
  return { drag, draggedDayCount, scrolledDayCount, liftTask, getTarget };
}
