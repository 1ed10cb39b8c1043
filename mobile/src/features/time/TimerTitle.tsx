import type { TaskScope } from '@tidelane/domain/tasks/taskScope';
import type { ReactElement } from 'react';
import { useMemberships } from '../../store/useSession';
import { useOpenWorkspaceId } from '../../store/useWorkspace';
import { Text, type TextProps } from '../../ui/Text';
import { useTaskTitles } from './useTaskTitles';

interface TimerTitleProps extends TextProps {
  timer: TaskScope;
}

/** Names a timer by its task or, when it runs in a workspace that is not open, by that workspace. */
export function TimerTitle(props: TimerTitleProps): ReactElement {
  const isInOpenWorkspace = useOpenWorkspaceId() === props.timer.workspace_id;
  return isInOpenWorkspace ? <TaskTitle {...props} /> : <WorkspaceTitle {...props} />;
}

function TaskTitle({ timer, ...textProps }: TimerTitleProps): ReactElement {
  const getTaskTitle = useTaskTitles([timer]);
  return <Text {...textProps}>{getTaskTitle(timer.task_id)}</Text>;
}

function WorkspaceTitle({ timer, ...textProps }: TimerTitleProps): ReactElement {
  const membership = useMemberships()?.find(
    ({ workspace_id }) => workspace_id === timer.workspace_id,
  );
  return <Text {...textProps}>Timer in {membership?.workspace_name ?? 'another workspace'}</Text>;
}
