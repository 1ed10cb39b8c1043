import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import type { FC } from 'react';

/** What "+" opens: a sheet that adds cards to a column and stays open. Mount it to open it. */
export const CardComposer: FC<{
  column: Column;
  defaults?: Partial<Pick<Task, 'due_date' | 'assignee_ids'>>;
  onCreated?(taskId: string): void;
  onClose(): void;
}> = () => null;
