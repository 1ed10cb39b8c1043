import { useMutation } from '@tanstack/react-query';
import { formatEntriesCsv } from '@tidelane/domain/reports/entriesCsv';
import { sizes } from '@tidelane/theme';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '../../services/AppServices';
import { selectProjects } from '../../store/selectors';
import { useSession } from '../../store/useSession';
import { useUserLookup } from '../../store/useUserLookup';
import { useWorkspace } from '../../store/useWorkspace';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/showToast';
import { useTheme } from '../../ui/useTheme';
import { fetchTasksByIds, getEntryTitle, listMissingTaskIds } from '../time/useTaskTitles';
import { EntryPager, type EntrySelection } from './EntryPager';

interface ExportButtonProps {
  selection: EntrySelection;
}

/** Hands the selected entries to the share sheet as a CSV file. */
export function ExportButton({ selection }: ExportButtonProps): ReactElement {
  const { firebase, device } = useServices();
  const { documents } = useSession();
  const { colors } = useTheme();
  const workspaceId = useWorkspace().id;
  const getUser = useUserLookup();
  const { mutate, isPending } = useMutation({
    mutationFn: exportEntries,
    onError: () => showToast({ message: 'Could not export. Check your connection and try again.' }),
  });

  async function exportEntries(): Promise<void> {
    const tables = documents.tables.getState();
    const pager = new EntryPager(
      firebase.firestore,
      workspaceId,
      selectProjects(tables),
      selection,
    );
    const entries = await pager.fetchEntries(Infinity);
    if (entries.length === 0) {
      showToast({ message: 'There is no time to export. Choose another range or filter.' });
      return;
    }
    const missingIds = listMissingTaskIds(entries, tables.tasks);
    const fetchedTasks = await fetchTasksByIds(firebase.firestore, workspaceId, missingIds);
    await device.sharing.shareTextFile({
      name: `time-${selection.range.from}-to-${selection.range.to}.csv`,
      mime: 'text/csv',
      content: formatEntriesCsv(entries, {
        getUserName: id => getUser(id).name,
        getProject: id => tables.projects.get(id),
        getTaskTitle: id => getEntryTitle(tables.tasks.get(id) ?? fetchedTasks.get(id)),
      }),
    });
  }

  if (isPending)
    return <ActivityIndicator aria-label="Exporting" color={colors.brand} style={styles.spinner} />;
  return <IconButton icon={Download} label="Export as CSV" onPress={() => mutate()} />;
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
