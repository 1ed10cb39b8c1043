import type { TaskSectionProps } from '../tasks/taskProps';
import type { FC } from 'react';

/** The Repeat row of Task detail's field card. */
export const RecurrenceRow: FC<TaskSectionProps> = () => null;
