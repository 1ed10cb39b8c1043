import { getImportedFraction } from '@tidelane/domain/importing/importProgress';
import type { Project } from '@tidelane/domain/model/project';
import { spacing } from '@tidelane/theme';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../store/routes';
import { showErrorToast, useCommands } from '../../store/useCommands';
import { usePermission } from '../../store/useWorkspace';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { confirmAction } from '../../ui/confirmAction';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

interface UnfinishedImportCardProps {
  project: Project;
}

/** Replaces the card of a project whose import is running or was interrupted. */
export function UnfinishedImportCard({ project }: UnfinishedImportCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { execute } = useCommands();
  const canManage = usePermission('manage_projects');

  async function discardImport(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Discard the import of ${project.name}?`,
      message: 'The tasks imported so far will be deleted. Your file is not changed.',
      confirmLabel: 'Discard import',
      isDestructive: true,
    });
    if (isConfirmed) await execute('project.delete', { project_id: project.id });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={FileClock} tone="warning" />
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="caption" color="muted">
            Import not finished.{' '}
            {canManage
              ? 'Choose the same file to continue.'
              : 'It opens once an admin finishes it.'}
          </Text>
        </View>
      </View>
      <ProgressBar label={`Import of ${project.name}`} progress={getImportedFraction(project)} />
      {canManage && (
        <ButtonRow>
          <Button
            variant="secondary"
            size="small"
            label="Discard"
            onPress={() => void discardImport().catch(showErrorToast)}
          />
          <Button size="small" label="Continue" onPress={() => navigation.navigate('Import')} />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
