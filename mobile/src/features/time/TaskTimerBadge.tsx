import type { FC } from 'react';

/** A pill on a card whose task is being timed. */
export const TaskTimerBadge: FC<{ taskId: string }> = () => null;
