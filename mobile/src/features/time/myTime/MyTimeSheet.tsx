import { isDayInRange } from '@tidelane/domain/days';
import type { Task } from '@tidelane/domain/model/task';
import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { formatDuration } from '@tidelane/domain/time/durations';
import { sumDurations } from '@tidelane/domain/time/loggedTime';
import { differenceBy, partition } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Sheet } from '../../../ui/Sheet';
import { useOpenTask } from '../../tasks/useOpenTask';
import { EditEntrySheet } from '../entries/EditEntrySheet';
import { NewEntrySheet } from '../entries/NewEntrySheet';
import { useCurrentWeek } from '../useCurrentWeek';
import { useRecentEntries } from '../useLiveEntries';
import { useTimerActions } from '../useTimerActions';
import { RecentTasks } from './RecentTasks';
import { TaskPickerSheet } from './TaskPickerSheet';
import { TimerCard } from './TimerCard';
import { WeekEntries } from './WeekEntries';

interface MyTimeSheetProps {
  onClose(): void;
}

type ChildSheet =
  | { kind: 'pickTimerTask' | 'pickEntryTask' }
  | { kind: 'newEntry'; task: Task }
  | { kind: 'editEntry'; entry: TimeEntry };

/** The user's timer and this week's entries in the open workspace. Mount it to open it. */
export function MyTimeSheet({ onClose }: MyTimeSheetProps): ReactElement {
  const week = useCurrentWeek();
  const openTask = useOpenTask();
  const { startTimer } = useTimerActions();
  const { entries, isLoading } = useRecentEntries();
  const [weekEntries, earlierEntries] = partition(entries, entry => isDayInRange(entry.day, week));
  const [child, setChild] = useState<ChildSheet | null>(null);
  const closeChild = (): void => setChild(null);
  const editEntry = (entry: TimeEntry): void => setChild({ kind: 'editEntry', entry });

  function startPickedTask(task: Task): void {
    closeChild();
    startTimer(task);
  }

  function closeAndOpenTask(task: Task): void {
    onClose();
    openTask(task);
  }

  return (
    <>
      <Sheet
        visible
        title="My time"
        subtitle={isLoading ? undefined : `This week: ${formatDuration(sumDurations(weekEntries))}`}
        headerAction={{
          label: 'Add time',
          icon: Plus,
          onPress: () => setChild({ kind: 'pickEntryTask' }),
        }}
        onClose={onClose}
      >
        <TimerCard
          onPickTask={() => setChild({ kind: 'pickTimerTask' })}
          onOpenTask={closeAndOpenTask}
          onEditEntry={editEntry}
        />
        <WeekEntries
          entries={weekEntries.filter(entry => entry.ended_at !== null)}
          isLoading={isLoading}
          onEditEntry={editEntry}
        />
        <RecentTasks entries={differenceBy(earlierEntries, weekEntries, entry => entry.task_id)} />
      </Sheet>
      {child?.kind === 'pickTimerTask' && (
        <TaskPickerSheet
          title="Start a timer"
          recentEntries={entries}
          onPick={startPickedTask}
          onClose={closeChild}
        />
      )}
      {child?.kind === 'pickEntryTask' && (
        <TaskPickerSheet
          title="Choose a task"
          recentEntries={entries}
          onPick={task => setChild({ kind: 'newEntry', task })}
          onClose={closeChild}
        />
      )}
      {child?.kind === 'newEntry' && <NewEntrySheet task={child.task} onClose={closeChild} />}
      {child?.kind === 'editEntry' && <EditEntrySheet entry={child.entry} onClose={closeChild} />}
    </>
  );
}
