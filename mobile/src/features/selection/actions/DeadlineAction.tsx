import { formatCount } from '@tidelane/domain/formatCount';
import type { Day } from '@tidelane/domain/model/base';
import { findDateError } from '@tidelane/domain/tasks/taskFields';
import { compact } from 'es-toolkit';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { DateSheet } from '../../dates/DateSheet';
import { useBulkUpdate } from '../useBulkUpdate';
import { ActionButton } from './ActionButton';
import { getCommonValue, type SelectionActionProps } from './selectionAction';

/** Sets or clears the deadline of the selected cards. A day before any card's start is blocked. */
export function DeadlineAction({ tasks }: SelectionActionProps): ReactElement {
  const updateTasks = useBulkUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const commonDeadline = getCommonValue(tasks, 'due_date');
  const cardCountText = formatCount(tasks.length, 'card');

  function findError(due_date: Day): string | null {
    const errors = compact(tasks.map(({ start_date }) => findDateError({ start_date, due_date })));
    if (errors.length === 0) return null;
    return `${errors[0]}. ${formatCount(errors.length, 'selected card starts', 'selected cards start')} later.`;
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
