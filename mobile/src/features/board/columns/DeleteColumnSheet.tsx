import { getColumnReference } from '@tidelane/domain/columns/requireColumn';
import { formatCount } from '@tidelane/domain/formatCount';
import type { Column } from '@tidelane/domain/model/column';
import { useState, type ReactElement } from 'react';
import { selectProjectColumns } from '../../../store/selectors';
import { useCommands } from '../../../store/useCommands';
import { useDocuments } from '../../../store/useDocuments';
import { Button } from '../../../ui/Button';
import { InlineNotice } from '../../../ui/InlineNotice';
import { Sheet } from '../../../ui/Sheet';
import { showToast } from '../../../ui/showToast';
import { Text } from '../../../ui/Text';
import { selectTasksByColumn } from '../boardSelectors';
import { ColumnOptions } from '../ColumnOptions';

interface DeleteColumnSheetProps {
  column: Column;
  onClose(): void;
}

/** Asks which column receives the cards, then deletes the column. Mount it to open it. */
export function DeleteColumnSheet({
  column,
  onClose,
}: DeleteColumnSheetProps): ReactElement | null {
  const { dispatch } = useCommands();
  const columns = useDocuments(tables => selectProjectColumns(tables, column.project_id));
  const cardCount = useDocuments(
    tables => selectTasksByColumn(tables, column.project_id).get(column.id)?.length ?? 0,
  );
  const [chosenId, setChosenId] = useState<string>();
  const targets = columns.filter(({ id }) => id !== column.id);
  // The default target neither completes nor reopens any card, where the board allows that.
  const target =
    targets.find(({ id }) => id === chosenId) ??
    targets.find(({ is_done }) => is_done === column.is_done) ??
    targets[0];
  if (!target) return null;

  function deleteColumn(target_column_id: string): void {
    if (!dispatch('column.delete', { ...getColumnReference(column), target_column_id })) return;
    onClose();
    showToast({ message: 'Column deleted' });
  }

  return (
    <Sheet
      visible
      title={`Delete ${column.name}?`}
      onClose={onClose}
      footer={
        <Button label="Delete column" variant="danger" onPress={() => deleteColumn(target.id)} />
      }
    >
      <Text color="muted">
        {cardCount > 0
          ? `Choose a column for its ${formatCount(cardCount, 'card')} and any archived ones. They keep their order.`
          : 'It has no cards on the board. Choose a column for any archived ones.'}
      </Text>
      <ColumnOptions role="radio" columns={targets} selectedId={target.id} onChoose={setChosenId} />
      {target.is_done !== column.is_done && (
        <InlineNotice
          tone="warning"
          message={`The cards will ${target.is_done ? 'count' : 'no longer count'} as done.`}
        />
      )}
    </Sheet>
  );
}
