import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { selectCategories } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { usePermission } from '../../store/useWorkspace';
import { ColorDot } from '../../ui/ColorDot';
import { MIN_SEARCHABLE_COUNT } from '../../ui/SearchField';
import { Select, type SelectOption } from '../../ui/Select';
import { LabelFormSheet } from '../labels/LabelFormSheet';
import { FieldRow } from '../tasks/FieldRow';
import type { TaskSectionProps } from '../tasks/taskProps';
import { useTaskEditor } from './useTaskEditor';

const NONE_OPTION = { value: null, label: 'No category' };
const CREATE_OPTION = { value: 'create', label: 'New category', icon: Plus };

/** The Category row of the field card. An admin can create a category from its list. */
export function CategoryRow({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const { saveChanges } = useTaskEditor(task);
  const categories = useDocuments(selectCategories);
  const canManage = usePermission('manage_labels');
  const [isCreating, setIsCreating] = useState(false);
  const category = categories.find(({ id }) => id === task.category_id);
  const options = useMemo<SelectOption<string | null>[]>(
    () => [
      NONE_OPTION,
      ...categories.map(({ id, name, color }) => ({ value: id, label: name, color })),
      ...(canManage ? [CREATE_OPTION] : []),
    ],
    [categories, canManage],
  );

  function chooseOption(value: string | null): void {
    if (value === CREATE_OPTION.value) setIsCreating(true);
    else saveChanges({ category_id: value });
  }

  return (
    <>
      <Select
        label="Category"
        options={options}
        isSearchable={categories.length >= MIN_SEARCHABLE_COUNT}
        value={category?.id ?? null}
        onChange={chooseOption}
        renderTrigger={openList => (
          <FieldRow
            icon={Folder}
            label="Category"
            value={category?.name}
            leading={category && <ColorDot color={category.color} />}
            onPress={isReadOnly ? undefined : openList}
          />
        )}
      />
      {isCreating && (
        <LabelFormSheet
          collection="categories"
          onSave={id => saveChanges({ category_id: id })}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
