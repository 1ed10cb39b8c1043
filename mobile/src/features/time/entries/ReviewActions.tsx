import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { getEntryReference } from '@tidelane/domain/time/requireEntry';
import { spacing } from '@tidelane/theme';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommands } from '../../../store/useCommands';
import { useDocuments } from '../../../store/useDocuments';
import { usePermission } from '../../../store/useWorkspace';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { useCanChangeEntry } from './useCanChangeEntry';

interface ReviewActionsProps {
  entry: TimeEntry;
  onCorrect(): void;
}

/** Correct for the owner of a flagged entry, and also Accept for an admin. */
export function ReviewActions({ entry, onCorrect }: ReviewActionsProps): ReactElement | null {
  const { dispatch } = useCommands();
  const canCorrect = useCanChangeEntry(entry);
  const canAccept = usePermission('moderate');
  const isArchived = useDocuments(tables => tables.projects.get(entry.project_id)?.archived);

  if (isArchived) {
    return (
      <Text variant="caption" color="muted" style={styles.actions}>
        Its project is archived. Restore the project to review this entry.
      </Text>
    );
  }
  if (!canCorrect) return null;
  return (
    <View style={styles.actions}>
      <Button label="Correct" icon={Pencil} variant="secondary" size="small" onPress={onCorrect} />
      {canAccept && (
        <Button
          label="Accept"
          icon={Check}
          size="small"
          onPress={() => dispatch('time_entry.accept', getEntryReference(entry))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
