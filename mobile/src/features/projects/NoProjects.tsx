import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ReactElement } from 'react';
import type { ButtonAction } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ImportButton } from './ImportButton';

interface NoProjectsProps {
  /** Undefined for a user who may not create projects. */
  createAction: ButtonAction | undefined;
}

/** The empty state of the Project list. */
export function NoProjects({ createAction }: NoProjectsProps): ReactElement {
  return (
    <EmptyState
      icon={SquareKanban}
      title="No projects yet"
      message={
        createAction
          ? 'Each project gets a board with To Do, In Progress and Done.'
          : 'Projects appear here when an admin creates them.'
      }
      action={createAction}
    >
      {createAction && <ImportButton />}
    </EmptyState>
  );
}
