import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { formatDuration } from '@tidelane/domain/time/durations';
import { sumDurations } from '@tidelane/domain/time/loggedTime';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useDayFormat } from '../../../store/useDayFormat';
import { useDocuments } from '../../../store/useDocuments';
import { Text } from '../../../ui/Text';
import { LoadingState } from '../../shell/LoadingState';
import { EntryRow } from '../entries/EntryRow';
import { RowGroup } from '../entries/RowGroup';
import { TaskTimerButton } from '../TaskTimerButton';
import { useTaskTitles } from '../useTaskTitles';

interface WeekEntriesProps {
  /** The latest first. */
  entries: TimeEntry[];
  isLoading: boolean;
  onEditEntry(entry: TimeEntry): void;
}

/** The user's entries by day. Each can restart its task. */
export function WeekEntries({ entries, isLoading, onEditEntry }: WeekEntriesProps): ReactElement {
  const { formatDayHeading } = useDayFormat();
  const getTaskTitle = useTaskTitles(entries);
  const tasksById = useDocuments(tables => tables.tasks);
  const projectsById = useDocuments(tables => tables.projects);

  function renderEntry(entry: TimeEntry): ReactElement {
    const task = tasksById.get(entry.task_id);
    return (
      <EntryRow
        key={entry.id}
        entry={entry}
        title={getTaskTitle(entry.task_id)}
        subtitle={projectsById.get(entry.project_id)?.name}
        actions={task && <TaskTimerButton task={task} variant="icon" />}
        onEdit={onEditEntry}
      />
    );
  }

  if (entries.length === 0) {
    if (isLoading) return <LoadingState rowCount={2} />;
    return (
      <Text color="muted" align="center">
        Time that you log this week shows up here, by day.
      </Text>
    );
  }
  return (
    <>
      {Object.entries(groupBy(entries, entry => entry.day)).map(([day, dayEntries]) => (
        <RowGroup
          key={day}
          title={formatDayHeading(day)}
          detail={formatDuration(sumDurations(dayEntries))}
        >
          {dayEntries.map(renderEntry)}
        </RowGroup>
      ))}
    </>
  );
}
