import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../store/routes';
import { useDocuments } from '../../store/useDocuments';
import { usePermission } from '../../store/useWorkspace';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { LoadingState } from '../shell/LoadingState';
import { ArchivedTaskCard } from './ArchivedTaskCard';
import { useArchivedTasks } from './useArchivedTasks';

/** A project's archived tasks, to read or restore. */
export function ArchiveScreen({ navigation, route }: ScreenProps<'Archive'>): ReactElement {
  const { projectId } = route.params;
  const projectName = useDocuments(tables => tables.projects.get(projectId)?.name);
  const canRestore = usePermission('edit_tasks', projectId);
  const { tasks, status, loadNextPage } = useArchivedTasks(projectId);
  const footers = {
    partial: <LoadingState rowCount={3} />,
    error: <ErrorState title="Could not load the archive" onRetry={loadNextPage} />,
    complete: undefined,
  };

  return (
    <Screen
      header={
        <ScreenHeader title="Archived tasks" subtitle={projectName} onBack={navigation.goBack} />
      }
    >
      {status === 'complete' && tasks.length === 0 ? (
        <EmptyState
          icon={Archive}
          title="Nothing archived"
          message="Archive a task from its menu to take it off the board and keep it here."
        />
      ) : (
        <CardList
          items={tasks}
          getKey={task => task.id}
          renderCard={task => <ArchivedTaskCard task={task} canRestore={canRestore} />}
          footer={footers[status]}
          onEndReached={loadNextPage}
        />
      )}
    </Screen>
  );
}
