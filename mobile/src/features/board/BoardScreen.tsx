import type { ReactElement } from 'react';
import type { ScreenProps } from '../../store/routes';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useFilteredTasks } from '../filter/useFilteredTasks';
import { TaskList } from '../tasks/TaskList';

export function BoardScreen({ navigation, route }: ScreenProps<'Board'>): ReactElement {
  const { tasks } = useFilteredTasks(route.params.projectId);
  return (
    <Screen header={<ScreenHeader title="Board" onBack={navigation.goBack} />}>
      <TaskList tasks={tasks} />
    </Screen>
  );
}
