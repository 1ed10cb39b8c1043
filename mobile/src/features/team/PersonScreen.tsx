import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../store/routes';
import { useUserLookup } from '../../store/useUserLookup';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { PersonTasks } from './PersonTasks';
import { TasksLoadingGate } from './TasksLoadingGate';
import { useTeam } from './useTeam';

/** One person's open tasks, or those that have nobody. */
export function PersonScreen({ navigation, route }: ScreenProps<'Person'>): ReactElement {
  const { userId, ...scope } = route.params;
  const lookUpUser = useUserLookup();
  const team = useTeam(scope);
  const assignee = team.assignees.find(({ id }) => id === userId);
  const scopeName = scope.projectId ? team.projects[0]?.name : (scope.clientName ?? 'All projects');

  return (
    <Screen
      header={
        <ScreenHeader
          title={userId === null ? 'Unassigned' : lookUpUser(userId).name}
          subtitle={scopeName}
          onBack={navigation.goBack}
        />
      }
    >
      <TasksLoadingGate>
        {assignee ? (
          <PersonTasks assignee={assignee} team={team} />
        ) : (
          <EmptyState
            icon={UserX}
            tone="neutral"
            title="No tasks can be assigned"
            message="This person is a viewer or has left the workspace."
          />
        )}
      </TasksLoadingGate>
    </Screen>
  );
}
