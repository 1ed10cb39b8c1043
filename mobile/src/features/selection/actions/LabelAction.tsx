import { formatCount } from '@tidelane/domain/formatCount';
import { countBy, difference } from 'es-toolkit';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { selectLabels } from '../../../store/selectors';
import { useDocuments } from '../../../store/useDocuments';
import { MultiSelect } from '../../../ui/MultiSelect';
import { useBulkUpdate } from '../useBulkUpdate';
import { ActionButton } from './ActionButton';
import type { SelectionActionProps } from './selectionAction';

/** Adds a label to all selected cards, or removes one that all of them have. */
export function LabelAction({ tasks }: SelectionActionProps): ReactElement {
  const labels = useDocuments(selectLabels);
  const updateTasks = useBulkUpdate();
  const taskCountByLabel = countBy(
    tasks.flatMap(task => task.label_ids),
    id => id,
  );
  const commonIds = labels.map(({ id }) => id).filter(id => taskCountByLabel[id] === tasks.length);
  const cardCountText = formatCount(tasks.length, 'card');

  const options = labels.map(({ id, name, color }) => {
    const taskCount = taskCountByLabel[id] ?? 0;
    const isPartial = taskCount > 0 && taskCount < tasks.length;
    const description = isPartial ? `On ${taskCount} of ${cardCountText}` : undefined;
    return { value: id, label: name, color, description };
  });

  function changeLabels(labelIds: string[]): void {
    const addedIds = difference(labelIds, commonIds);
    updateTasks(
      tasks,
      { add_label_ids: addedIds, remove_label_ids: difference(commonIds, labelIds) },
      `${addedIds.length > 0 ? 'Added the label to' : 'Removed the label from'} ${cardCountText}`,
    );
  }

  return (
    <MultiSelect
      label="Labels"
      options={options}
      values={commonIds}
      onChange={changeLabels}
      isSearchable={labels.length > 0}
      emptyMessage="No labels yet. Admins add them under More."
      renderTrigger={openList => (
        <ActionButton icon={Tag} label="Label" disabled={tasks.length === 0} onPress={openList} />
      )}
    />
  );
}
