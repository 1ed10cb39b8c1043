import { describeRecurrence } from '@tidelane/domain/recurrence/describeRecurrence';
import { getTaskRange } from '@tidelane/domain/scheduling/taskRange';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { FieldRow } from '../tasks/FieldRow';
import type { TaskSectionProps } from '../tasks/taskProps';
import { RecurrenceSheet } from './RecurrenceSheet';

/** The Repeat row of Task detail's field card. */
export function RecurrenceRow({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FieldRow
        icon={Repeat}
        label="Repeat"
        value={task.recurrence && describeRecurrence(task.recurrence, getTaskRange(task)?.to)}
        placeholder="Never"
        onPress={isReadOnly ? undefined : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RecurrenceSheet task={task} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
