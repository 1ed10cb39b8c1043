import { findNameError, labelFieldsSchema } from '@tidelane/domain/labels/labelFields';
import { LABEL_KINDS } from '@tidelane/domain/labels/labelKinds';
import type { Label, LabelCollection } from '@tidelane/domain/model/label';
import { pickBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useCommands } from '../../store/useCommands';
import { useDocuments } from '../../store/useDocuments';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ColorPicker } from '../../ui/ColorPicker';
import { FormTextField } from '../../ui/FormTextField';
import { Sheet } from '../../ui/Sheet';
import { suggestColor } from '../../ui/suggestColor';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { DeleteLabelButton } from './DeleteLabelButton';
import { selectLabelList } from './labelSelectors';

interface LabelFormSheetProps {
  collection: LabelCollection;
  /** The label or category to edit. Without it the sheet creates one. */
  label?: Label;
  onSave?(id: string): void;
  onClose(): void;
}

/** The name and color of a label or a category. Mount it to open it. */
export function LabelFormSheet({
  collection,
  label,
  onSave,
  onClose,
}: LabelFormSheetProps): ReactElement {
  const { noun } = LABEL_KINDS[collection];
  const { dispatch } = useCommands();
  const labels = useDocuments(tables => selectLabelList(tables, collection));
  const [id] = useState(() => label?.id ?? createUuid());
  const { control, formState, handleSubmit, setError } = useSchemaForm({
    schema: labelFieldsSchema,
    defaultValues: { name: label?.name ?? '', color: label?.color ?? suggestColor(labels) },
  });
  const { dirtyFields } = formState;

  const submitForm = handleSubmit(fields => {
    const otherLabels = labels.filter(other => other.id !== id);
    const nameError = findNameError(collection, otherLabels, fields.name);
    if (nameError) return setError('name', { message: nameError });
    const commandId = label
      ? dispatch(`${noun}.update`, {
          ...pickBy(fields, (_value, name) => Boolean(dirtyFields[name])),
          id,
        })
      : dispatch(`${noun}.create`, { ...fields, id });
    if (!commandId) return;
    onSave?.(id);
    onClose();
  });

  return (
    <Sheet
      visible
      title={`${label ? 'Edit' : 'New'} ${noun}`}
      hasUnsavedChanges={dirtyFields.name}
      onClose={onClose}
      footer={
        <ButtonRow>
          {label && <DeleteLabelButton collection={collection} label={label} onDelete={onClose} />}
          <Button label={label ? 'Save' : `Create ${noun}`} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!label}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
