import type { ReactElement } from 'react';
import { useDocuments } from '../../store/useDocuments';
import { TimerPill } from './TimerPill';
import { selectTimerStartsByTask } from './timerSelectors';

interface TaskTimerBadgeProps {
  taskId: string;
}

/** A pill on a card whose task is being timed. */
export function TaskTimerBadge({ taskId }: TaskTimerBadgeProps): ReactElement | null {
  const startedAt = useDocuments(tables => selectTimerStartsByTask(tables).get(taskId));
  return startedAt === undefined ? null : <TimerPill startedAt={startedAt} />;
}
