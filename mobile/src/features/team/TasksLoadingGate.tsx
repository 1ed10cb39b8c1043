import type { ReactElement } from 'react';
import { useWorkspaceStatus } from '../../store/useWorkspace';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { LoadingState } from '../shell/LoadingState';

interface TasksLoadingGateProps {
  children: ReactElement;
}

/** Withholds `children` until every task is on the device, so that no count is ever too low. */
export function TasksLoadingGate({ children }: TasksLoadingGateProps): ReactElement {
  const { isStructureLoaded, areTasksLoaded } = useWorkspaceStatus();
  if (isStructureLoaded && areTasksLoaded) return children;
  return (
    <ScreenScrollView>
      <LoadingState />
    </ScreenScrollView>
  );
}
