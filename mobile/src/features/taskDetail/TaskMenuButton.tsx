import type { Task } from '@tidelane/domain/model/task';
import { compact } from 'es-toolkit';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { usePermission } from '../../store/useWorkspace';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { MoveTaskSheet } from '../board/MoveTaskSheet';
import { useTaskActions } from './useTaskActions';

interface TaskMenuButtonProps {
  task: Task;
  /** A pane is already beside its board. */
  isPane: boolean;
  /** Called after the user archives or deletes the task. */
  onRemove(): void;
}

/** The menu in Task detail's header. */
export function TaskMenuButton({ task, isPane, onRemove }: TaskMenuButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const actions = useTaskActions(task, onRemove);
  const canEdit = usePermission('edit_tasks', task.project_id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | null>(null);
  const isEditable = canEdit && !task.archived;
  const isRestorable = canEdit && task.archived;

  const items: MenuItem[] = compact([
    isEditable && {
      label: 'Move to…',
      icon: ArrowRightLeft,
      onPress: () => setOpenSheet('move'),
    },
    isEditable && { label: 'Duplicate', icon: Copy, onPress: actions.duplicateTask },
    !isPane && {
      label: 'Open board',
      icon: SquareKanban,
      onPress: () => navigation.navigate('Board', { projectId: task.project_id }, { pop: true }),
    },
    { label: 'Share link', icon: Link, onPress: actions.shareLink },
    isEditable && { label: 'Archive', icon: Archive, onPress: actions.archiveTask },
    isRestorable && { label: 'Restore', icon: ArchiveRestore, onPress: actions.restoreTask },
    canEdit && { label: 'Delete', icon: Trash, isDestructive: true, onPress: actions.deleteTask },
  ]);

  return (
    <>
      <IconButton icon={Ellipsis} label="Task menu" onPress={() => setOpenSheet('menu')} />
      <MenuSheet
        visible={openSheet === 'menu'}
        title={task.title}
        items={items}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'move' && <MoveTaskSheet task={task} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
