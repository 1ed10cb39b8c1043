import type { TaskParams } from '../../store/routes';
import type { FC } from 'react';

/** Task detail with its header: a whole screen, or a pane beside the board. */
export const TaskDetail: FC<TaskParams & { onClose(): void; isPane?: boolean }> = () => null;
