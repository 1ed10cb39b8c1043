import type { Task } from '@tidelane/domain/model/task';
import { shiftRangePart } from '@tidelane/domain/scheduling/taskRange';
import type { TimelineItem } from '@tidelane/domain/scheduling/timelineItems';
import { spacing } from '@tidelane/theme';
import { useContext, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { ContentWidthContext, useContentInsets } from '../../ui/useContentInsets';
import { PeriodSwipeArea } from '../calendar/PeriodSwipeArea';
import { useDateActions } from '../calendar/useDateActions';
import { DragArea } from '../drag/DragArea';
import { useFrozenValue } from '../drag/useFrozenValue';
import { AxisHeader } from './AxisHeader';
import { createAxis } from './barGeometry';
import { DraggedRow } from './DraggedRow';
import { TimelineList } from './TimelineList';
import { useEdgeScroll } from './useEdgeScroll';
import { useTimelineDrag, type LiftedBar } from './useTimelineDrag';
import type { TimelinePeriod } from './useTimelinePeriod';

const CARD_MARGIN = spacing.lg;
const CARD_BORDER_WIDTH = 1;

interface TimelineChartProps {
  items: TimelineItem[];
  period: TimelinePeriod;
  isReadOnly: boolean;
  onPressTask(task: Task): void;
}

/** The days and the bars below them. Dropping a bar or one of its ends saves the new dates. */
export function TimelineChart({
  items,
  period,
  isReadOnly,
  onPressTask,
}: TimelineChartProps): ReactElement {
  const { setDates } = useDateActions();
  const { paddingBottom } = useContentInsets();
  const chartWidth = useContext(ContentWidthContext) - 2 * (CARD_MARGIN + CARD_BORDER_WIDTH);
  const axis = useMemo(() => createAxis(period.range, chartWidth), [period.range, chartWidth]);
  const timelineDrag = useTimelineDrag(axis);
  const { drag, scrolledDayCount, liftTask, getTarget } = timelineDrag;
  const shownItems = useFrozenValue(items, drag.isDragging);
  useEdgeScroll(drag, period.scrollByDays);

  function dropBar({ task, part }: LiftedBar, draggedDayCount: number): void {
    setDates(task, shiftRangePart(task, part, draggedDayCount + scrolledDayCount));
  }

  return (
    <DragArea drag={drag} getTarget={getTarget} renderLifted={() => null} onDrop={dropBar}>
      <Card padding="none" style={[styles.card, { marginBottom: paddingBottom - spacing.md }]}>
        <PeriodSwipeArea onStep={period.stepPeriod} style={styles.fill}>
          <AxisHeader axis={axis} />
          <TimelineList
            items={shownItems}
            axis={axis}
            isReadOnly={isReadOnly}
            onPress={onPressTask}
            onLift={liftTask}
          />
        </PeriodSwipeArea>
      </Card>
      {drag.isDragging && drag.lift && (
        <DraggedRow lift={drag.lift} axis={axis} timelineDrag={timelineDrag} />
      )}
    </DragArea>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: CARD_MARGIN, overflow: 'hidden' },
  fill: { flex: 1 },
});
