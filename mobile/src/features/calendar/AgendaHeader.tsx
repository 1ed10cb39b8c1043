import { sizes, spacing } from '@tidelane/theme';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDayFormat } from '../../store/useDayFormat';
import { useToday } from '../../store/useToday';
import { IconButton } from '../../ui/IconButton';
import { SectionHeader } from '../../ui/SectionHeader';
import { AddTaskButton } from './AddTaskButton';
import type { CalendarPage } from './useCalendarPage';

interface AgendaHeaderProps {
  page: CalendarPage;
  projectId: string | undefined;
  taskCount: number;
  isReadOnly: boolean;
}

/** Names the list below the grid: the selected day, or the tasks without a deadline. */
export function AgendaHeader({
  page,
  projectId,
  taskCount,
  isReadOnly,
}: AgendaHeaderProps): ReactElement {
  const { formatDay } = useDayFormat();
  const day = page.selectedDay;
  const isToday = day === useToday();

  if (page.isUnscheduledShown) {
    return (
      <SectionHeader
        title="No deadline"
        detail={taskCount}
        trailing={
          <IconButton icon={X} label="Show the day" size="md" onPress={() => page.selectDay(day)} />
        }
        style={styles.header}
      />
    );
  }
  return (
    <SectionHeader
      title={isToday ? `Today, ${formatDay(day, 'dayMonth')}` : formatDay(day, 'weekdayDayMonth')}
      detail={taskCount > 0 ? `${taskCount} due` : undefined}
      trailing={!isReadOnly && <AddTaskButton day={day} projectId={projectId} />}
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    alignContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
