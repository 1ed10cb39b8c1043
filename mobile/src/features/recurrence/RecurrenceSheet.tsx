import { FREQUENCIES, type Frequency } from '@tidelane/domain/model/recurrence';
import type { Task } from '@tidelane/domain/model/task';
import { FREQUENCY_LABELS } from '@tidelane/domain/recurrence/frequencyLabels';
import { getNextSchedule, getOccurrenceDay } from '@tidelane/domain/recurrence/getNextSchedule';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import type { ReactElement } from 'react';
import { useCommands } from '../../store/useCommands';
import { useDayFormat } from '../../store/useDayFormat';
import { useToday } from '../../store/useToday';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';

interface RecurrenceSheetProps {
  task: Task;
  onClose(): void;
}

/** Chooses how a task repeats, with the next date of each choice. Mount it to open it. */
export function RecurrenceSheet({ task, onClose }: RecurrenceSheetProps): ReactElement {
  const { dispatch } = useCommands();
  const { formatDay } = useDayFormat();
  const today = useToday();

  function describeNextDay(frequency: Frequency): string {
    const recurrence =
      task.recurrence?.frequency === frequency
        ? task.recurrence
        : { frequency, anchor_date: getOccurrenceDay(task, today) };
    const nextSchedule = getNextSchedule({ ...task, recurrence }, today);
    return `Next on ${formatDay(getOccurrenceDay(nextSchedule, today), 'weekdayDayMonth')}`;
  }

  function createItem(frequency: Frequency | null): MenuItem {
    return {
      label: frequency ? FREQUENCY_LABELS[frequency] : 'Never',
      description: frequency ? describeNextDay(frequency) : undefined,
      isSelected: frequency === (task.recurrence?.frequency ?? null),
      onPress: () => dispatch('task.set_recurrence', { ...getEditBase(task), frequency }),
    };
  }

  return (
    <MenuSheet
      visible
      title="Repeat"
      subtitle="Completing this task creates the next one"
      items={[null, ...FREQUENCIES].map(createItem)}
      onClose={onClose}
    />
  );
}
