import type { Task } from '@tidelane/domain/model/task';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useDocuments } from '../../store/useDocuments';
import { usePermission } from '../../store/useWorkspace';
import { InlineNotice } from '../../ui/InlineNotice';
import { useSetTaskArchived } from '../tasks/useSetTaskArchived';

interface ArchivedNoticeProps {
  task: Task;
}

/** Explains why an archived task, or a task of an archived project, is read-only. */
export function ArchivedNotice({ task }: ArchivedNoticeProps): ReactElement | null {
  const setTaskArchived = useSetTaskArchived();
  const canRestore = usePermission('edit_tasks', task.project_id);
  const isProjectArchived = useDocuments(tables => tables.projects.get(task.project_id)?.archived);
  if (!task.archived && !isProjectArchived) return null;
  return (
    <InlineNotice
      tone="neutral"
      icon={Archive}
      message={`This ${isProjectArchived ? 'project' : 'task'} is archived and cannot be changed.`}
      actions={
        canRestore ? [{ label: 'Restore', onPress: () => setTaskArchived(task, false) }] : []
      }
    />
  );
}
