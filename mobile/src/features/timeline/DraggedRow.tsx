import { shiftRangePart } from '@tidelane/domain/scheduling/taskRange';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles } from '../../ui/createStyles';
import { useDatesLabel } from '../calendar/useDatesLabel';
import { useSharedValueState } from '../calendar/useSharedValueState';
import type { Lift } from '../drag/dragTypes';
import { getBarEdges, getBarFrame, moveBarEdges, type Axis } from './barGeometry';
import { BarLabel } from './BarLabel';
import { rowStyles } from './rowStyles';
import { TaskBar } from './TaskBar';
import type { LiftedBar, TimelineDrag } from './useTimelineDrag';

interface DraggedRowProps {
  lift: Lift<LiftedBar>;
  axis: Axis;
  timelineDrag: TimelineDrag;
}

/** Covers the lifted row. Its bar follows the finger on the UI thread, below the resulting dates. */
export function DraggedRow({ lift, axis, timelineDrag }: DraggedRowProps): ReactElement {
  const styles = useStyles();
  const describeDates = useDatesLabel();
  const { task, range, part } = lift.item;
  const { x, y, width, height } = lift.frame;
  const { draggedDayCount, scrolledDayCount } = timelineDrag;
  const { pointer } = timelineDrag.drag;

  const dayCount = useSharedValueState(draggedDayCount, 0) + scrolledDayCount;
  const edges = useMemo(() => getBarEdges(range, axis), [range, axis]);
  const snappedEdges = moveBarEdges(edges, part, dayCount * axis.dayWidth, axis);
  const frameStyle = useAnimatedStyle(() => {
    const distance = (pointer.get()?.translation.x ?? 0) + scrolledDayCount * axis.dayWidth;
    return getBarFrame(moveBarEdges(edges, part, distance, axis), axis);
  });

  return (
    <View
      aria-hidden
      testID="dragged-row"
      style={[rowStyles.row, styles.row, { left: x, top: y, width, height }]}
    >
      <BarLabel
        text={describeDates(shiftRangePart(task, part, dayCount))}
        color="brand"
        left={snappedEdges.left}
      />
      <View style={rowStyles.track}>
        <Animated.View style={[rowStyles.bar, frameStyle]}>
          <TaskBar task={task} edges={snappedEdges} axis={axis} hasHandles />
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  row: {
    position: 'absolute',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));
