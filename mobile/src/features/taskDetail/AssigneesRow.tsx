import { getFirstName } from '@tidelane/domain/profile/getFirstName';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUserLookup } from '../../store/useUserLookup';
import { AvatarStack } from '../../ui/AvatarStack';
import { AssigneePicker } from '../assignees/AssigneePicker';
import { FieldRow } from '../tasks/FieldRow';
import type { TaskSectionProps } from '../tasks/taskProps';
import { useTaskEditor } from './useTaskEditor';

/** The Assignees row of the field card. Several assignees are listed by their first names. */
export function AssigneesRow({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const { saveChanges } = useTaskEditor(task);
  const users = task.assignee_ids.map(useUserLookup());
  const names = users.map(({ name }) => (users.length > 1 ? getFirstName(name) : name)).join(', ');

  const row = (
    <FieldRow
      icon={Users}
      label="Assignees"
      value={names}
      placeholder="Unassigned"
      leading={
        users.length > 0 && (
          <View aria-hidden>
            <AvatarStack users={users} />
          </View>
        )
      }
    />
  );
  if (isReadOnly) return row;
  return (
    <AssigneePicker tasks={[task]} onChange={saveChanges}>
      {row}
    </AssigneePicker>
  );
}
