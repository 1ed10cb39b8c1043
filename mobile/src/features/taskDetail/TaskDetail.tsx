import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { TaskDetailParams } from '../../store/routes';
import { useDocuments } from '../../store/useDocuments';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { LoadingState } from '../shell/LoadingState';
import { Pane } from './Pane';
import { TaskContent } from './TaskContent';
import { TaskMenuButton } from './TaskMenuButton';
import { useTask } from './useTask';

interface TaskDetailProps extends TaskDetailParams {
  onClose(): void;
  /** A pane has a Close button in place of Back. */
  isPane?: boolean;
}

/** Task detail with its header: a whole screen, or a pane beside the board. */
export function TaskDetail({
  onClose,
  isPane = false,
  section,
  ...params
}: TaskDetailProps): ReactElement {
  const state = useTask(params);
  const projectName = useDocuments(tables => tables.projects.get(params.projectId)?.name);
  const Container = isPane ? Pane : Screen;

  const header = (
    <ScreenHeader
      title={isPane || !projectName ? 'Task' : projectName}
      subtitle={section && state.status === 'ready' ? state.task.title : null}
      onBack={isPane ? undefined : onClose}
      actions={
        <>
          {state.status === 'ready' && (
            <TaskMenuButton task={state.task} isPane={isPane} onRemove={onClose} />
          )}
          {isPane && <IconButton icon={X} label="Close task" onPress={onClose} />}
        </>
      }
    />
  );

  return (
    <Container header={header}>
      {state.status === 'ready' && (
        <TaskContent key={state.task.id} task={state.task} section={section} />
      )}
      {state.status === 'loading' && (
        <ScreenScrollView>
          <LoadingState />
        </ScreenScrollView>
      )}
      {state.status === 'error' && (
        <ErrorState title="Could not load this task" onRetry={state.retry} />
      )}
      {state.status === 'deleted' && (
        <EmptyState
          icon={Trash}
          tone="neutral"
          title="This task was deleted"
          action={{ label: isPane ? 'Back to the board' : 'Go back', onPress: onClose }}
        />
      )}
    </Container>
  );
}
