import type { CommandPayload, CommandType } from '@tidelane/domain/commands/registry';
import type { Task } from '@tidelane/domain/model/task';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import type { OutboxEntry } from '@tidelane/sync/outbox/OutboxEntry';
import { useShallow } from 'zustand/react/shallow';
import { useCommands } from '../../store/useCommands';
import { useOutbox } from '../../store/useOutbox';
import { useSession } from '../../store/useSession';
import { dismissToast } from '../../ui/showToast';
import { useTaskEditor } from './useTaskEditor';

interface Conflicts {
  /** In the order in which the user made them. */
  entries: OutboxEntry[];
  reapplyChanges(): void;
  discardChanges(): void;
}

function isConflictOfTask({ command, error }: OutboxEntry, taskId: string): boolean {
  const payload = command.payload as { task_id?: string; edit_id?: string };
  return error?.code === 'conflict' && payload.task_id === taskId && payload.edit_id !== undefined;
}

/** The user's saves of `task` that were refused because someone else had changed it. */
export function useConflicts(task: Task): Conflicts {
  const { outbox } = useSession();
  const { dispatch } = useCommands();
  const { getCurrentTask } = useTaskEditor(task);
  const entries = useOutbox(
    useShallow(state => state.entries.filter(entry => isConflictOfTask(entry, task.id))),
  );

  function discardChanges(): void {
    dismissToast();
    outbox.discardEntries(entries);
  }

  function reapplyChanges(): void {
    dismissToast();
    for (const entry of entries) {
      const { type, payload } = entry.command;
      const rebasedPayload = { ...(payload as object), ...getEditBase(getCurrentTask()) };
      // A change that is no longer valid stays listed, and a toast gives the reason.
      if (dispatch(type as CommandType, rebasedPayload as CommandPayload<CommandType>)) {
        outbox.discardEntries([entry]);
      }
    }
  }

  return { entries, reapplyChanges, discardChanges };
}
