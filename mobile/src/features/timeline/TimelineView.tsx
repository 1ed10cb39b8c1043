import type { ProjectViewProps } from '../tasks/taskProps';
import type { FC } from 'react';

/** The Board screen's timeline. */
export const TimelineView: FC<ProjectViewProps> = () => null;
