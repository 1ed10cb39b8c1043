import type { TaskSectionProps } from '../tasks/taskProps';
import type { FC } from 'react';

/** A section of Task detail, inside its scroll view. It draws its own cards. */
export const AttachmentsSection: FC<TaskSectionProps> = () => null;
