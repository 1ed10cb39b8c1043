import { formatDuration } from '@tidelane/domain/time/durations';
import {
  durationTextSchema,
  entryFieldsSchema,
  type EntryFields,
} from '@tidelane/domain/time/entryRules';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { Button, type ButtonAction } from '../../../ui/Button';
import { FormDateField } from '../../../ui/FormDateField';
import { FormTextField } from '../../../ui/FormTextField';
import { Sheet } from '../../../ui/Sheet';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useSchemaForm } from '../../../ui/useSchemaForm';
import { DurationField } from './DurationField';

interface EntryFormSheetProps {
  title: string;
  subtitle: string;
  /** A new entry has no `duration_sec`. */
  initialFields: Omit<EntryFields, 'duration_sec'> & { duration_sec?: number };
  /** Hides the duration and the date, which a running timer decides. */
  isRunning?: boolean;
  headerAction?: ButtonAction;
  onSubmit(fields: EntryFields): void;
  onClose(): void;
}

/** The form of a time entry. It asks before it discards what was typed. */
export function EntryFormSheet({
  initialFields,
  isRunning = false,
  onSubmit,
  onClose,
  ...sheetProps
}: EntryFormSheetProps): ReactElement {
  const { duration_sec: initialSeconds } = initialFields;
  const initialText = initialSeconds === undefined ? undefined : formatDuration(initialSeconds);
  const { control, handleSubmit, formState } = useSchemaForm({
    schema: entryFieldsSchema.extend({
      // The initial text is rounded to minutes, so it is not parsed unless the user changed it.
      duration_sec: z
        .string()
        .transform(text => (text === initialText ? undefined : text))
        .pipe(durationTextSchema.optional()),
    }),
    defaultValues: { ...initialFields, duration_sec: initialText ?? '' },
  });

  const submitForm = handleSubmit(({ duration_sec = initialSeconds ?? 0, ...fields }) =>
    onSubmit({ ...fields, duration_sec }),
  );

  return (
    <Sheet
      {...sheetProps}
      visible
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      {!isRunning && (
        <>
          <Controller
            control={control}
            name="duration_sec"
            render={({ field, fieldState }) => (
              <DurationField
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <FormDateField control={control} name="day" label="Date" />
        </>
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What did you work on?"
        multiline
      />
      <Controller
        control={control}
        name="billable"
        render={({ field }) => (
          <SwitchRow label="Billable" value={field.value} onChange={field.onChange} />
        )}
      />
    </Sheet>
  );
}
