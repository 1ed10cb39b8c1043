import type { Task } from '@tidelane/domain/model/task';
import type { TaskChanges } from '@tidelane/domain/taskEdits/editTask';
import { countBy } from 'es-toolkit';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useDocuments } from '../../store/useDocuments';
import { useUserId } from '../../store/useSession';
import { IconTile } from '../../ui/IconTile';
import type { SelectOption } from '../../ui/Select';
import { selectAssigneeOptions } from './selectAssigneeOptions';

/** Its value is not a valid user id. */
const SELF_OPTION: SelectOption = {
  value: '@self',
  label: 'Assign to me',
  leading: <IconTile icon={UserCheck} size="small" />,
};

interface AssigneeSelection {
  options: SelectOption[];
  /** The people who are on every one of the tasks. */
  selectedValues: string[];
  onChoose(value: string): void;
}

/** Returns the dropdown's content for `tasks`. It computes no options while `tasks` is empty. */
export function useAssigneeSelection(
  tasks: Task[],
  onChange: (changes: TaskChanges) => void,
): AssigneeSelection {
  const userId = useUserId();
  const memberOptions =
    useDocuments(tables => (tasks.length > 0 ? selectAssigneeOptions(tables) : null)) ?? [];
  const taskCountsById = countBy(
    tasks.flatMap(task => task.assignee_ids),
    id => id,
  );

  const getAssigneeId = (value: string): string => (value === SELF_OPTION.value ? userId : value);
  const isSelected = (value: string): boolean =>
    taskCountsById[getAssigneeId(value)] === tasks.length;

  const options = memberOptions.map(option => {
    const taskCount = taskCountsById[option.value];
    if (!taskCount || isSelected(option.value)) return option;
    const description = `${option.description} · on ${taskCount} of ${tasks.length} selected`;
    return { ...option, description };
  });
  if (options.some(option => option.value === userId)) options.unshift(SELF_OPTION);

  return {
    options,
    selectedValues: options.map(option => option.value).filter(isSelected),
    onChoose(value) {
      const ids = [getAssigneeId(value)];
      onChange(isSelected(value) ? { remove_assignee_ids: ids } : { add_assignee_ids: ids });
    },
  };
}
