import { nameSchema } from '@tidelane/domain/schemas';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useIsConnected } from '../../store/useIsConnected';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Sheet } from '../../ui/Sheet';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { useSettingsWriter } from './useSettingsWriter';

const nameFormSchema = z.object({ display_name: nameSchema });

interface EditNameSheetProps {
  name: string;
  onClose(): void;
}

/** Changes the user's display name. Mount it to open it. */
export function EditNameSheet({ name, onClose }: EditNameSheetProps): ReactElement {
  const isConnected = useIsConnected();
  const { updateProfile } = useSettingsWriter();
  const form = useSchemaForm({ schema: nameFormSchema, defaultValues: { display_name: name } });
  const submitForm = form.handleSubmit(fields => {
    if (isConnected) {
      updateProfile(fields);
      onClose();
    } else {
      form.setError('display_name', { message: 'Changing your name needs a connection' });
    }
  });

  return (
    <Sheet
      visible
      title="Your name"
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="display_name"
        label="Name"
        hint="Your teammates see it in every workspace."
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
