import type { Task } from '@tidelane/domain/model/task';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStableCallback } from '../../../ui/useStableCallback';
import { MoveTaskSheet } from '../MoveTaskSheet';
import { useMoveTask } from '../useMoveTask';
import { CHOOSE_TARGET_ACTION, getActionTarget, type VisibleBoard } from './moveActions';

interface MoveActions {
  runMoveAction(task: Task, actionName: string): void;
  /** Render it outside the lists, so that recycling a row cannot close it. */
  moveSheet: ReactElement | null;
}

/** Runs the cards' screen-reader actions. The toast of each move is also its announcement. */
export function useMoveActions(board: VisibleBoard): MoveActions {
  const moveTask = useMoveTask();
  const [sheetTask, setSheetTask] = useState<Task | null>(null);

  const runMoveAction = useStableCallback((task: Task, actionName: string) => {
    if (actionName === CHOOSE_TARGET_ACTION.name) return setSheetTask(task);
    const target = getActionTarget(board, task.id, actionName);
    if (target) moveTask(task, target);
    else AccessibilityInfo.announceForAccessibility('This card cannot move any further that way');
  });

  return {
    runMoveAction,
    moveSheet: sheetTask && <MoveTaskSheet task={sheetTask} onClose={() => setSheetTask(null)} />,
  };
}
