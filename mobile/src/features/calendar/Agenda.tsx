import { FlashList } from '@shopify/flash-list';
import type { Task } from '@tidelane/domain/model/task';
import { sortDayTasks, type CalendarTasks } from '@tidelane/domain/scheduling/calendarTasks';
import { spacing } from '@tidelane/theme';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../ui/useContentInsets';
import { AgendaCard, type AgendaCardOptions } from './AgendaCard';
import { AgendaFooter } from './AgendaFooter';
import { AgendaHeader } from './AgendaHeader';
import { DeadlineSheet } from './DeadlineSheet';
import type { CalendarPage } from './useCalendarPage';

/** About one card beyond the viewport, which is itself only a few cards high. */
const DRAW_DISTANCE = 100;

interface AgendaProps extends CalendarTasks, Omit<AgendaCardOptions, 'isProjectShown'> {
  page: CalendarPage;
  projectId: string | undefined;
  liftedTaskId: string | undefined;
}

/** The cards of the selected day, or of the tasks without a deadline. */
export function Agenda({
  page,
  projectId,
  tasksByDay,
  unscheduledTasks,
  liftedTaskId,
  ...cardOptions
}: AgendaProps): ReactElement {
  const { paddingBottom } = useContentInsets();
  const [sheetTask, setSheetTask] = useState<Task | null>(null);
  const tasks = page.isUnscheduledShown ? unscheduledTasks : tasksByDay[page.selectedDay];
  const sortedTasks = useMemo(() => sortDayTasks(tasks ?? []), [tasks]);
  const { isReadOnly } = cardOptions;

  return (
    <View testID="agenda" style={styles.agenda}>
      <AgendaHeader
        page={page}
        projectId={projectId}
        taskCount={sortedTasks.length}
        isReadOnly={isReadOnly}
      />
      <FlashList
        // Each list starts at its top.
        key={page.isUnscheduledShown ? 'unscheduled' : page.selectedDay}
        data={sortedTasks}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={task => task.id}
        renderItem={({ item }) => (
          <AgendaCard
            {...cardOptions}
            task={item}
            isLifted={item.id === liftedTaskId}
            isProjectShown={projectId === undefined}
            onChangeDeadline={setSheetTask}
          />
        )}
        ListFooterComponent={
          <AgendaFooter
            page={page}
            isListEmpty={sortedTasks.length === 0}
            unscheduledCount={unscheduledTasks.length}
            isReadOnly={isReadOnly}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
      {sheetTask && <DeadlineSheet task={sheetTask} onClose={() => setSheetTask(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ agenda: { flex: 1 } });
