import { isOpen } from '@tidelane/domain/tasks/progress';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useDocuments } from '../../store/useDocuments';
import { Chip } from '../../ui/Chip';
import { Pill } from '../../ui/Pill';
import { MoveTaskSheet } from '../board/MoveTaskSheet';
import type { TaskSectionProps } from '../tasks/taskProps';

/** Names the task's column, and moves the task to another. */
export function ColumnChip({ task, isReadOnly }: TaskSectionProps): ReactElement | null {
  const column = useDocuments(tables => tables.columns.get(task.column_id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const icon = isOpen(task) ? undefined : CircleCheck;
  if (!column) return null;
  if (isReadOnly) {
    return <Pill label={column.name} icon={icon} tone={isOpen(task) ? 'neutral' : 'success'} />;
  }
  return (
    <>
      <Chip
        label={column.name}
        icon={icon}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MoveTaskSheet task={task} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
