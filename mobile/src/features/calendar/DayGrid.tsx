import { isDayInRange } from '@tidelane/domain/days';
import type { Day } from '@tidelane/domain/model/base';
import type { TasksByDay } from '@tidelane/domain/scheduling/calendarTasks';
import { chunk } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../store/useToday';
import type { DayCellProps } from './dayCellProps';
import { DotsCell } from './DotsCell';
import { DropHighlight } from './DropHighlight';
import { DAYS_PER_WEEK } from './gridGeometry';
import { TitlesCell } from './TitlesCell';
import type { CalendarDrag } from './useCalendarDrag';
import { useCalendarLayout } from './useCalendarLayout';
import type { CalendarPage } from './useCalendarPage';

export interface DayGridProps {
  page: CalendarPage;
  tasksByDay: TasksByDay;
  calendarDrag: CalendarDrag;
  isReadOnly: boolean;
}

/** The days of the page in rows of a week. Each is a drop target. */
export function DayGrid({
  page,
  tasksByDay,
  calendarDrag,
  isReadOnly,
}: DayGridProps): ReactElement {
  const today = useToday();
  const { hasTitles } = useCalendarLayout();
  const [height, setHeight] = useState(0);
  const { drag, gridRef, targetDay, liftTask } = calendarDrag;
  const weeks = chunk(page.days, DAYS_PER_WEEK);

  function renderCell(day: Day): ReactElement {
    const cell: DayCellProps = {
      day,
      tasks: tasksByDay[day],
      isSelected: day === page.selectedDay && !page.isUnscheduledShown,
      isToday: day === today,
      isInPeriod: isDayInRange(day, page.period),
      onSelect: page.selectDay,
    };
    if (!hasTitles) return <DotsCell key={day} {...cell} />;
    const onLiftTask = isReadOnly ? undefined : liftTask;
    return (
      <TitlesCell key={day} {...cell} height={height / weeks.length} onLiftTask={onLiftTask} />
    );
  }

  return (
    <View
      ref={gridRef}
      role="group"
      aria-label="Days"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={hasTitles && styles.fill}
    >
      {weeks.map((days, index) => (
        <View key={index} style={[styles.week, hasTitles && styles.fill]}>
          {days.map(renderCell)}
        </View>
      ))}
      {drag.isDragging && <DropHighlight days={page.days} targetDay={targetDay} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, week: { flexDirection: 'row' } });
