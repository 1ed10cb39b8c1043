import { formatCount } from '@tidelane/domain/formatCount';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { selectCategories } from '../../../store/selectors';
import { useDocuments } from '../../../store/useDocuments';
import { Select } from '../../../ui/Select';
import { useBulkUpdate } from '../useBulkUpdate';
import { ActionButton } from './ActionButton';
import { getCommonValue, type SelectionActionProps } from './selectionAction';

/** Sets or clears the category of the selected cards. */
export function CategoryAction({ tasks }: SelectionActionProps): ReactElement {
  const categories = useDocuments(selectCategories);
  const updateTasks = useBulkUpdate();
  const message = `Changed the category of ${formatCount(tasks.length, 'card')}`;

  return (
    <Select<string | null>
      label="Category"
      options={[
        { value: null, label: 'No category' },
        ...categories.map(({ id, name, color }) => ({ value: id, label: name, color })),
      ]}
      value={getCommonValue(tasks, 'category_id')}
      onChange={category_id => updateTasks(tasks, { category_id }, message)}
      isSearchable={categories.length > 0}
      renderTrigger={openList => (
        <ActionButton
          icon={Folder}
          label="Category"
          disabled={tasks.length === 0}
          onPress={openList}
        />
      )}
    />
  );
}
