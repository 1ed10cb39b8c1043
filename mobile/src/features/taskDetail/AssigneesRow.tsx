import { getFirstName } from '@tidelane/domain/profile/getFirstName';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUserLookup } from '../../store/useUserLookup';
import { AvatarStack } from '../../ui/AvatarStack';
import { Text } from '../../ui/Text';
import { AssigneePicker } from '../assignees/AssigneePicker';
import { FieldRow } from '../tasks/FieldRow';
import type { TaskSectionProps } from '../tasks/taskProps';
import { useTaskEditor } from './useTaskEditor';

/** The Assignees row of the field card. Several assignees are listed by their first names. */
export function AssigneesRow({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const { saveChanges } = useTaskEditor(task);
  const users = task.assignee_ids.map(useUserLookup());
  const names = users.map(({ name }) => (users.length > 1 ? getFirstName(name) : name));

  const row = (
    <FieldRow icon={Users} label="Assignees" placeholder="Unassigned">
      {users.length > 0 && (
        <>
          <AvatarStack users={users} />
          <Text numberOfLines={2} style={styles.names}>
            {names.join(', ')}
          </Text>
        </>
      )}
    </FieldRow>
  );
  if (isReadOnly) return row;
  return (
    <AssigneePicker
      tasks={[task]}
      label={`Assignees: ${names.join(', ') || 'Unassigned'}`}
      onChange={saveChanges}
    >
      {row}
    </AssigneePicker>
  );
}

const styles = StyleSheet.create({ names: { flexShrink: 1 } });
