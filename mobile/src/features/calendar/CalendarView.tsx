import type { ProjectViewProps } from '../tasks/taskProps';
import type { FC } from 'react';

/** The Board screen's calendar. */
export const CalendarView: FC<ProjectViewProps> = () => null;
