import type { Column } from '@tidelane/domain/model/column';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { DRAG_SPRING } from '../../drag/dragSpring';
import { getItemShift } from '../../drag/slots';
import { BOARD_PADDING, COLUMN_GAP, type ColumnSpan } from '../layout/columnLayout';
import { useColumnDrag } from './columnDragContext';

interface ColumnFrameProps {
  column: Column;
  span: ColumnSpan;
  children: ReactNode;
}

/** Positions a column, and springs it aside when another is dragged, moved or collapsed. */
export function ColumnFrame({ column, span, children }: ColumnFrameProps): ReactElement {
  const { liftedSpan, slot } = useColumnDrag();
  const [initialStart] = useState(span.start);
  const isLifted = liftedSpan?.id === span.id;

  const animatedStyle = useAnimatedStyle(() => {
    const target = slot.get();
    let start = span.start;
    if (liftedSpan && target) {
      start = isLifted ? target.start : start + getItemShift(span.index, liftedSpan, target.index);
    }
    return { transform: [{ translateX: withSpring(start - initialStart, DRAG_SPRING) }] };
  });

  return (
    <Animated.View
      role="group"
      aria-label={`${column.name} column`}
      style={[
        styles.frame,
        { left: initialStart, width: span.size - COLUMN_GAP },
        isLifted && styles.lifted,
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: BOARD_PADDING, bottom: 0 },
  lifted: { opacity: 0.3 },
});
