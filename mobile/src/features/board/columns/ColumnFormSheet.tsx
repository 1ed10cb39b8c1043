import { columnFieldsSchema, type ColumnFields } from '@tidelane/domain/columns/columnFields';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/FormTextField';
import { Sheet } from '../../../ui/Sheet';
import { InlineNotice } from '../../../ui/InlineNotice';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useSchemaForm } from '../../../ui/useSchemaForm';

const formSchema = columnFieldsSchema.extend({
  wip_limit: z
    .string()
    .trim()
    .transform(text => (text ? Number(text) : null))
    .pipe(columnFieldsSchema.shape.wip_limit),
});

interface ColumnFormSheetProps {
  title: string;
  submitLabel: string;
  initialFields: ColumnFields;
  onSubmit(fields: ColumnFields): void;
  onClose(): void;
}

/** A column's name, WIP limit and done mark. Mount it to open it. */
export function ColumnFormSheet({
  title,
  submitLabel,
  initialFields,
  onSubmit,
  onClose,
}: ColumnFormSheetProps): ReactElement {
  const { name, is_done, wip_limit } = initialFields;
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { name, is_done, wip_limit: `${wip_limit ?? ''}` },
  });
  const isMarkedDone = useWatch({ control: form.control, name: 'is_done' });
  const submitForm = form.handleSubmit(fields => onSubmit(fields));

  return (
    <Sheet
      visible
      title={title}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Column name"
        placeholder="Review"
        autoFocus={!name}
        onSubmitEditing={submitForm}
      />
      <FormTextField
        control={form.control}
        name="wip_limit"
        label="WIP limit (optional)"
        hint="The count turns amber at the limit and red over it. Cards can still be added."
        inputMode="numeric"
        onSubmitEditing={submitForm}
      />
      <Controller
        control={form.control}
        name="is_done"
        render={({ field }) => (
          <SwitchRow
            label="Done column"
            description="Its cards count as completed."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {is_done && !isMarkedDone && (
        <InlineNotice
          tone="warning"
          message="Its cards, archived ones too, will lose their completion dates and no longer count as completed in reports. This cannot be undone."
        />
      )}
    </Sheet>
  );
}
