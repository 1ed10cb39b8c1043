import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useCommands } from '../../store/useCommands';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { EntryField } from './EntryField';

interface CardComposerProps {
  column: Column;
  defaults?: Partial<Pick<Task, 'due_date' | 'assignee_ids'>>;
  onCreated?(taskId: string): void;
  onClose(): void;
}

/** What "+" opens: a sheet that adds cards to a column and stays open. Mount it to open it. */
export function CardComposer({
  column,
  defaults,
  onCreated,
  onClose,
}: CardComposerProps): ReactElement {
  const { dispatch } = useCommands();
  const [title, setTitle] = useState('');

  function addCard(): void {
    const task_id = createUuid();
    const location = { project_id: column.project_id, column_id: column.id };
    if (!dispatch('task.create', { ...defaults, ...location, task_id, title })) return;
    setTitle('');
    onCreated?.(task_id);
  }

  return (
    <Sheet
      visible
      title="Add a card"
      subtitle={column.name}
      onClose={onClose}
      footer={<Button label="Add card" onPress={addCard} />}
    >
      <EntryField value={title} onChangeText={setTitle} onSubmit={addCard} />
    </Sheet>
  );
}
