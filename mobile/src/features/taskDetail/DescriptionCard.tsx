import { spacing } from '@tidelane/theme';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import type { TaskSectionProps } from '../tasks/taskProps';
import { DescriptionEditor } from './DescriptionEditor';
import { DescriptionText } from './DescriptionText';
import { useTextDraft } from './useTextDraft';

/** The task's description with tappable links. A tap elsewhere in the text edits it. */
export function DescriptionCard({ task, isReadOnly }: TaskSectionProps): ReactElement | null {
  const draft = useTextDraft(task, 'description');
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = (): void => setIsEditing(true);

  if (isReadOnly) {
    return task.description === '' ? null : (
      <Card>
        <DescriptionText text={task.description} />
      </Card>
    );
  }
  if (isEditing || draft.error) {
    return <DescriptionEditor draft={draft} onEditingChange={setIsEditing} />;
  }
  if (task.description === '') {
    return (
      <Card onPress={startEditing}>
        <Text color="muted">Add a description</Text>
      </Card>
    );
  }
  return (
    <Card padding="none" style={styles.card}>
      <View style={styles.text}>
        <DescriptionText text={task.description} onPress={startEditing} />
      </View>
      <IconButton
        icon={Pencil}
        label="Edit description"
        color="muted"
        size="sm"
        onPress={startEditing}
        style={styles.editButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, paddingVertical: spacing.lg, paddingLeft: spacing.lg },
  editButton: { marginTop: spacing.xs },
});
