import { PRIORITIES } from '@tidelane/domain/model/task';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/Icon';
import { Pill } from '../../ui/Pill';
import { Select } from '../../ui/Select';
import { FieldRow } from '../tasks/FieldRow';
import { PRIORITY_STYLES } from '../tasks/priorityStyles';
import type { TaskSectionProps } from '../tasks/taskProps';
import { useTaskEditor } from './useTaskEditor';

const OPTIONS = PRIORITIES.map(priority => {
  const { label, icon, tone } = PRIORITY_STYLES[priority];
  return { value: priority, label, leading: <Icon icon={icon} color={tone} /> };
});

/** The Priority row of the field card. */
export function PriorityRow({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const { saveChanges } = useTaskEditor(task);
  const priorityStyle = PRIORITY_STYLES[task.priority];
  return (
    <Select
      label="Priority"
      options={OPTIONS}
      value={task.priority}
      onChange={priority => saveChanges({ priority })}
      renderTrigger={openList => (
        <FieldRow
          icon={Flag}
          label="Priority"
          value={priorityStyle.label}
          onPress={isReadOnly ? undefined : openList}
        >
          <Pill {...priorityStyle} />
        </FieldRow>
      )}
    />
  );
}
