import { getColumnReference } from '@tidelane/domain/columns/requireColumn';
import type { Column } from '@tidelane/domain/model/column';
import { getNeighborsAt } from '@tidelane/domain/ordering';
import { useCommands } from '../../../store/useCommands';
import { showToast } from '../../../ui/showToast';

/** Returns the function that moves one of `columns` to `index` and offers Undo. */
export function useMoveColumn(columns: readonly Column[]): (column: Column, index: number) => void {
  const { dispatch } = useCommands();

  function dispatchMove(column: Column, index: number): string | null {
    const siblings = columns.filter(({ id }) => id !== column.id);
    return dispatch('column.move', {
      ...getColumnReference(column),
      ...getNeighborsAt(siblings, index),
    });
  }

  return function moveColumn(column, index) {
    const originIndex = columns.findIndex(({ id }) => id === column.id);
    if (index === originIndex || !dispatchMove(column, index)) return;
    showToast({
      message: `${column.name} is now column ${index + 1} of ${columns.length}`,
      action: { label: 'Undo', onPress: () => dispatchMove(column, originIndex) },
    });
  };
}
