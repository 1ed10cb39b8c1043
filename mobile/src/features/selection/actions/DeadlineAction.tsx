import { formatCount } from '@tidelane/domain/formatCount';
import type { Day } from '@tidelane/domain/model/base';
import { findDateError } from '@tidelane/domain/tasks/taskFields';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useDayFormat } from '../../../store/useDayFormat';
import { DateSheet } from '../../dates/DateSheet';
import { useBulkUpdate } from '../useBulkUpdate';
import { ActionButton } from './ActionButton';
import { getCommonValue, type SelectionActionProps } from './selectionAction';

/** Sets or clears the deadline of the selected cards. A day before any card's start is blocked. */
export function DeadlineAction({ tasks }: SelectionActionProps): ReactElement {
  const updateTasks = useBulkUpdate();
  const { formatDay } = useDayFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const commonDeadline = getCommonValue(tasks, 'due_date');
  const cardCountText = formatCount(tasks.length, 'card');

  function findError(due_date: Day): string | null {
    const blockedTask = tasks.find(({ start_date }) => findDateError({ start_date, due_date }));
    if (!blockedTask?.start_date) return null;
    const error = findDateError({ ...blockedTask, due_date });
    return `${error}. “${blockedTask.title}” starts on ${formatDay(blockedTask.start_date, 'dayMonthYear')}.`;
  }

  return (
    <>
      <ActionButton
        icon={Calendar}
        label="Deadline"
        disabled={tasks.length === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet
          title={`Deadline of ${cardCountText}`}
          value={commonDeadline ?? null}
          isMixed={commonDeadline === undefined}
          findError={findError}
          onChange={due_date =>
            updateTasks(tasks, { due_date }, `Set the deadline of ${cardCountText}`)
          }
          onClear={() =>
            updateTasks(tasks, { due_date: null }, `Cleared the deadline of ${cardCountText}`)
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
