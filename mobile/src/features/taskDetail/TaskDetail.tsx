import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactElement } from 'react';
import type { TaskParams } from '../../store/routes';
import { useDocuments } from '../../store/useDocuments';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenBannerContext } from '../../ui/ScreenBannerContext';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { LoadingState } from '../shell/LoadingState';
import { TaskContent } from './TaskContent';
import { TaskMenuButton } from './TaskMenuButton';
import { useTask } from './useTask';

interface TaskDetailProps extends TaskParams {
  onClose(): void;
  /** Has a Close button in place of Back, and leaves the app's banners to the board. */
  isPane?: boolean;
}

/** Task detail with its header: a whole screen, or a pane beside the board. */
export function TaskDetail({ onClose, isPane = false, ...params }: TaskDetailProps): ReactElement {
  const state = useTask(params);
  const projectName = useDocuments(tables => tables.projects.get(params.projectId)?.name);
  const banner = useContext(ScreenBannerContext);

  const header = (
    <ScreenHeader
      title={isPane || !projectName ? 'Task' : projectName}
      onBack={isPane ? undefined : onClose}
      actions={
        <>
          {state.status === 'ready' && <TaskMenuButton task={state.task} onRemove={onClose} />}
          {isPane && <IconButton icon={X} label="Close task" onPress={onClose} />}
        </>
      }
    />
  );

  return (
    <ScreenBannerContext value={isPane ? null : banner}>
      <Screen header={header}>
        {state.status === 'ready' && <TaskContent key={state.task.id} task={state.task} />}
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
      </Screen>
    </ScreenBannerContext>
  );
}
