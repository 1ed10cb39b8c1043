import type { Project } from '@tidelane/domain/model/project';
import { spacing } from '@tidelane/theme';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectProjectColumns } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { usePermission } from '../../store/useWorkspace';
import { InlineNotice } from '../../ui/InlineNotice';
import { useProjectActions } from '../projects/useProjectActions';

interface BoardNoticeProps {
  project: Project;
}

/** Explains why the board is read-only or, to an admin, why its progress stays at 0. */
export function BoardNotice({ project }: BoardNoticeProps): ReactElement | null {
  const canRestore = usePermission('manage_projects');
  const canManageColumns = usePermission('manage_columns');
  const { restoreProject } = useProjectActions(project);
  const hasDoneColumn = useDocuments(tables =>
    selectProjectColumns(tables, project.id).some(column => column.is_done),
  );

  if (project.archived) {
    return (
      <InlineNotice
        tone="neutral"
        icon={Archive}
        message="This project is archived, so it is read-only."
        actions={canRestore ? [{ label: 'Restore', onPress: restoreProject }] : []}
        style={styles.notice}
      />
    );
  }
  if (hasDoneColumn || !canManageColumns) return null;
  return (
    <InlineNotice
      message="Progress stays at 0 because no column is marked as done. Mark one from its menu."
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.md, marginHorizontal: spacing.md },
});
