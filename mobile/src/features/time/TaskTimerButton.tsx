import type { Task } from '@tidelane/domain/model/task';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useDocuments } from '../../store/useDocuments';
import { usePermission } from '../../store/useWorkspace';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { selectRunningTimer } from './timerSelectors';
import { useTimerActions } from './useTimerActions';

interface TaskTimerButtonProps {
  task: Task;
  /** `labeled` suits a header, `panel` the Time panel and `icon` a row. */
  variant: 'labeled' | 'panel' | 'icon';
}

/** Starts or stops the user's timer on a task. Hidden from those who may not. */
export function TaskTimerButton({ task, variant }: TaskTimerButtonProps): ReactElement | null {
  const { startTimer, stopTimer } = useTimerActions();
  const canStart = usePermission('edit_tasks', task.project_id) && !task.archived;
  const isRunning = useDocuments(tables => selectRunningTimer(tables)?.task_id === task.id);
  if (!canStart && !isRunning) return null;

  const { verb, ...action } = isRunning
    ? { verb: 'Stop', icon: Square, onPress: stopTimer }
    : { verb: 'Start', icon: Play, onPress: (): void => startTimer(task) };
  if (variant === 'labeled') return <Button {...action} label={`${verb} timer`} size="small" />;
  if (variant === 'panel') return <Button {...action} label={verb} variant="tinted" />;
  return (
    <IconButton
      {...action}
      label={`${verb} timer for ${task.title}`}
      variant={isRunning ? 'tinted' : 'plain'}
      color="brand"
      size="md"
    />
  );
}
