import type { ExportFile } from '@tidelane/domain/exporting/ExportFile';
import { formatEntriesCsv } from '@tidelane/domain/reports/entriesCsv';
import { sizes } from '@tidelane/theme';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '../../services/AppServices';
import { selectProjects } from '../../store/selectors';
import { useWorkspace } from '../../store/useWorkspace';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/showToast';
import { useTheme } from '../../ui/useTheme';
import { useExport, type ExportTables } from '../exporting/useExport';
import { fetchTasksByIds, getEntryTitle, listMissingTaskIds } from '../time/useTaskTitles';
import { EntryPager, type EntrySelection } from './EntryPager';

interface ExportButtonProps {
  selection: EntrySelection;
}

/** Hands the selected entries to the share sheet as a CSV file. */
export function ExportButton({ selection }: ExportButtonProps): ReactElement {
  const { firebase } = useServices();
  const { colors } = useTheme();
  const workspaceId = useWorkspace().id;
  const { startExport, isExporting } = useExport((_context, tables) => createEntriesFile(tables));

  async function createEntriesFile(tables: ExportTables): Promise<ExportFile | null> {
    const pager = new EntryPager(
      firebase.firestore,
      workspaceId,
      selectProjects(tables),
      selection,
    );
    const entries = await pager.fetchEntries(Infinity);
    if (entries.length === 0) {
      showToast({ message: 'There is no time to export. Choose another range or filter.' });
      return null;
    }
    const missingIds = listMissingTaskIds(entries, tables.tasks);
    const fetchedTasks = await fetchTasksByIds(firebase.firestore, workspaceId, missingIds);
    return {
      name: `time-${selection.range.from}-to-${selection.range.to}.csv`,
      mime: 'text/csv',
      content: formatEntriesCsv(entries, {
        getUserName: tables.getUserName,
        getProject: id => tables.projects.get(id),
        getTaskTitle: id => getEntryTitle(tables.tasks.get(id) ?? fetchedTasks.get(id)),
      }),
    };
  }

  if (isExporting)
    return <ActivityIndicator aria-label="Exporting" color={colors.brand} style={styles.spinner} />;
  return <IconButton icon={Download} label="Export as CSV" onPress={startExport} />;
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
