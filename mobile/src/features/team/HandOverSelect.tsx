import { formatCount } from '@tidelane/domain/formatCount';
import type { Task } from '@tidelane/domain/model/task';
import type { AssigneeId } from '@tidelane/domain/team/groupByAssignee';
import { compact } from 'es-toolkit';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement, ReactNode } from 'react';
import { useFocusedDocuments } from '../../store/useFocusedDocuments';
import { IconTile } from '../../ui/IconTile';
import { Select, type SelectOption } from '../../ui/Select';
import { selectAssigneeOptions } from '../assignees/selectAssigneeOptions';
import { useBulkUpdate } from '../selection/useBulkUpdate';

const UNASSIGN_OPTION: SelectOption<AssigneeId> = {
  value: null,
  label: 'Nobody',
  leading: <IconTile icon={UserX} tone="neutral" size="small" />,
};

interface HandOverSelectProps {
  tasks: Task[];
  /** The assignee to replace. The tasks keep their other assignees. */
  sourceId: AssigneeId;
  renderTrigger(openList: () => void): ReactNode;
  onHandedOver?(): void;
}

/** Hands `tasks` to the person chosen from a dropdown, with Undo. */
export function HandOverSelect({
  tasks,
  sourceId,
  renderTrigger,
  onHandedOver,
}: HandOverSelectProps): ReactElement {
  const updateTasks = useBulkUpdate();
  const memberOptions = useFocusedDocuments(selectAssigneeOptions);

  function handOverTasks(targetId: AssigneeId): void {
    const targetName = memberOptions.find(option => option.value === targetId)?.label;
    const changes = {
      remove_assignee_ids: compact([sourceId]),
      add_assignee_ids: compact([targetId]),
    };
    const result = targetName ? `handed to ${targetName}` : 'unassigned';
    if (updateTasks(tasks, changes, `${formatCount(tasks.length, 'task')} ${result}`))
      onHandedOver?.();
  }

  return (
    <Select
      label={sourceId === null ? 'Assign to' : 'Hand over to'}
      options={[...memberOptions, UNASSIGN_OPTION].filter(option => option.value !== sourceId)}
      value={undefined}
      onChange={handOverTasks}
      isSearchable
      renderTrigger={renderTrigger}
    />
  );
}

/** Returns the verb for moving tasks away from `sourceId`. */
export function getHandOverVerb(sourceId: AssigneeId): string {
  return sourceId === null ? 'Assign' : 'Hand over';
}
