import type { Task } from '@tidelane/domain/model/task';
import type { AssigneeId } from '@tidelane/domain/team/groupByAssignee';
import { createContext } from 'react';
import { createRequiredContext } from '../../ui/createRequiredContext';
import type { LiftItem } from '../drag/useDrag';

/** A task as one lane shows it. A task with two assignees is two of these. */
export interface LaneCard {
  task: Task;
  assigneeId: AssigneeId;
}

interface LaneActions {
  isReadOnly: boolean;
  openTask(task: Task): void;
  liftCard: LiftItem<LaneCard>;
  runMoveAction(task: Task, actionName: string): void;
  toggleCollapsed(laneKey: string): void;
  toggleCell(laneKey: string, columnIndex: number): void;
  scrollToColumn(columnIndex: number): void;
}

export const [LaneActionsContext, useLaneActions] =
  createRequiredContext<LaneActions>('LaneActionsContext');

export const LiftedCardContext = createContext<LaneCard | undefined>(undefined);
