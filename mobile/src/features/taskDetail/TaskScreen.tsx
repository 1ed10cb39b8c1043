import type { ReactElement } from 'react';
import type { ScreenProps } from '../../store/routes';
import { TaskDetail } from './TaskDetail';

/** Task detail as a whole screen. */
export function TaskScreen({ navigation, route }: ScreenProps<'Task'>): ReactElement {
  return <TaskDetail {...route.params} onClose={navigation.goBack} />;
}
