import { countDaysBetween } from '@tidelane/domain/days';
import type { Task } from '@tidelane/domain/model/task';
import { hasBothDates, shiftDates } from '@tidelane/domain/scheduling/taskRange';
import { findDateError } from '@tidelane/domain/tasks/taskFields';
import { compact } from 'es-toolkit';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import SquareArrowOutUpRight from 'lucide-react-native/icons/square-arrow-out-up-right';
import type { ReactElement } from 'react';
import { MenuSheet } from '../../ui/MenuSheet';
import { DeadlineSheet } from '../calendar/DeadlineSheet';
import { useDateActions } from '../calendar/useDateActions';
import { useDatesLabel } from '../calendar/useDatesLabel';
import { DateSheet } from '../dates/DateSheet';

export type ScheduleStep = 'menu' | 'both' | 'start' | 'deadline';

interface ScheduleSheetProps {
  task: Task;
  step: ScheduleStep;
  onChangeStep(step: ScheduleStep): void;
  onOpenTask(task: Task): void;
  onClose(): void;
}

/** The tap alternative to each drag of a bar: a menu, then the date to choose. */
export function ScheduleSheet({
  task,
  step,
  onChangeStep,
  onOpenTask,
  onClose,
}: ScheduleSheetProps): ReactElement {
  const { setDates } = useDateActions();
  const describeDates = useDatesLabel();
  const { start_date, due_date } = task;

  if (step === 'deadline') return <DeadlineSheet task={task} onClose={onClose} />;
  if (step === 'start') {
    return (
      <DateSheet
        title="Start"
        value={start_date}
        findError={day => findDateError({ start_date: day, due_date })}
        onChange={day => setDates(task, { start_date: day, due_date })}
        onClear={() => setDates(task, { start_date: null, due_date })}
        onClose={onClose}
      />
    );
  }
  if (step === 'both' && start_date) {
    return (
      <DateSheet
        title="Move to start on"
        value={start_date}
        onChange={day => setDates(task, shiftDates(task, countDaysBetween(start_date, day)))}
        onClose={onClose}
      />
    );
  }

  const items = compact([
    { label: 'Open task', icon: SquareArrowOutUpRight, onPress: () => onOpenTask(task) },
    hasBothDates(task) && {
      label: 'Move both dates',
      icon: MoveHorizontal,
      onPress: () => onChangeStep('both'),
    },
    { label: 'Set the start', icon: ArrowRightFromLine, onPress: () => onChangeStep('start') },
    { label: 'Set the deadline', icon: ArrowRightToLine, onPress: () => onChangeStep('deadline') },
  ]);
  return (
    <MenuSheet
      visible
      title={task.title}
      subtitle={describeDates(task)}
      items={items}
      onClose={onClose}
    />
  );
}
