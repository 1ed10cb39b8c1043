import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../store/routes';
import { useFocusedDocuments } from '../../store/useFocusedDocuments';
import { usePermission } from '../../store/useWorkspace';
import type { ButtonAction } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { selectAssignedTasks } from '../assignees/assigneeSelectors';

/** Explains an empty My work, and leads to where the work is. */
export function NoAssignedTasks(): ReactElement {
  const { navigate } = useAppNavigation();
  const canEdit = usePermission('edit_tasks');
  const hasUnassigned = useFocusedDocuments(tables => selectAssignedTasks(tables, null).length > 0);

  if (!canEdit) {
    return (
      <EmptyState
        icon={Eye}
        title="Viewers have no tasks of their own"
        message="You can follow everyone else's work."
        action={{ label: 'See the team', onPress: () => navigate('Tabs', { screen: 'Team' }) }}
      />
    );
  }

  const action: ButtonAction = hasUnassigned
    ? { label: 'See unassigned tasks', onPress: () => navigate('Person', { userId: null }) }
    : { label: 'Go to Projects', onPress: () => navigate('Tabs', { screen: 'Projects' }) };
  return (
    <EmptyState
      icon={CircleCheckBig}
      title="Nothing is waiting for you"
      message="Open tasks assigned to you, from every project, show up here."
      action={action}
    />
  );
}
