import type { Day } from '@tidelane/domain/model/base';
import type { Task } from '@tidelane/domain/model/task';
import { useCallback, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import type { Point } from '../drag/dragTypes';
import { useDrag, type Drag, type LiftItem } from '../drag/useDrag';
import { useTargetHaptic } from '../drag/useTargetHaptic';
import { DAYS_PER_WEEK, findCellIndex, type GridFrame } from './gridGeometry';

export interface LiftedTask {
  task: Task;
  /** The finger's position within the pressed view. */
  touchOffset: Point;
}

export interface CalendarDrag {
  drag: Drag<LiftedTask>;
  gridRef: RefObject<View | null>;
  /** The day under the finger. */
  targetDay: DerivedValue<Day | null>;
  liftTask: LiftItem<Task>;
  getTarget(): Day | null;
}

/** Tracks a task that is dragged over the grid of `days`. */
export function useCalendarDrag(days: Day[]): CalendarDrag {
  const drag = useDrag<LiftedTask>();
  const { areaRef, liftItem, pointer, touchOrigin } = drag;
  const gridRef = useRef<View>(null);
  const gridFrame = useSharedValue<GridFrame | null>(null);
  const rowCount = days.length / DAYS_PER_WEEK;

  const targetDay = useDerivedValue(() => {
    const grid = gridFrame.get();
    const point = pointer.get();
    const index = grid && point && findCellIndex(grid, point);
    return index === null ? null : (days[index] ?? null);
  });
  useTargetHaptic(targetDay);

  const liftTask = useCallback<LiftItem<Task>>(
    (task, view) => {
      const origin = touchOrigin.get();
      if (!areaRef.current || !gridRef.current || !origin) return;
      const area = areaRef.current.getBoundingClientRect();
      const source = view.getBoundingClientRect();
      const { x, y, width, height } = gridRef.current.getBoundingClientRect();
      const touchOffset = { x: area.x + origin.x - source.x, y: area.y + origin.y - source.y };
      gridFrame.set({ x: x - area.x, y: y - area.y, width, height, rowCount });
      liftItem({ task, touchOffset }, view);
    },
    [areaRef, gridFrame, liftItem, rowCount, touchOrigin],
  );

  const getTarget = useCallback(() => {
    'worklet';
    return targetDay.get();
  }, [targetDay]);

  return { drag, gridRef, targetDay, liftTask, getTarget };
}
