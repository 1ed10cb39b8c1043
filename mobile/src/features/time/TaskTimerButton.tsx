import type { Task } from '@tidelane/domain/model/task';
import type { FC } from 'react';

/** Starts or stops the user's timer on a task. Hidden from those who may not. */
export const TaskTimerButton: FC<{ task: Task; variant: 'labelled' | 'icon' }> = () => null;
