import { formatCount } from '@tidelane/domain/formatCount';
import { PRIORITIES, type Priority } from '@tidelane/domain/model/task';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { Select } from '../../../ui/Select';
import { PRIORITY_STYLES } from '../../tasks/priorityStyles';
import { useBulkUpdate } from '../useBulkUpdate';
import { ActionButton } from './ActionButton';
import { getCommonValue, type SelectionActionProps } from './selectionAction';

const OPTIONS = PRIORITIES.map(value => ({ value, ...PRIORITY_STYLES[value] }));

/** Sets the priority of the selected cards. */
export function PriorityAction({ tasks }: SelectionActionProps): ReactElement {
  const updateTasks = useBulkUpdate();

  function setPriority(priority: Priority): void {
    const message = `Set ${formatCount(tasks.length, 'card')} to ${PRIORITY_STYLES[priority].label}`;
    updateTasks(tasks, { priority }, message);
  }

  return (
    <Select
      label="Priority"
      options={OPTIONS}
      value={getCommonValue(tasks, 'priority')}
      onChange={setPriority}
      renderTrigger={openList => (
        <ActionButton
          icon={Flag}
          label="Priority"
          disabled={tasks.length === 0}
          onPress={openList}
        />
      )}
    />
  );
}
