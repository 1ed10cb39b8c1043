import type { Member } from '@tidelane/domain/model/member';
import { workspaceFieldsSchema } from '@tidelane/domain/workspaces/module';
import type { ReactElement } from 'react';
import { getErrorMessage, useCommands } from '../../store/useCommands';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Sheet } from '../../ui/Sheet';
import { useSchemaForm } from '../../ui/useSchemaForm';

interface RenameWorkspaceSheetProps {
  membership: Member;
  onClose(): void;
}

/** Renames a workspace. Mount it to open it. */
export function RenameWorkspaceSheet({
  membership,
  onClose,
}: RenameWorkspaceSheetProps): ReactElement {
  const { execute } = useCommands();
  const form = useSchemaForm({
    schema: workspaceFieldsSchema,
    defaultValues: { name: membership.workspace_name },
  });
  const submitForm = form.handleSubmit(fields =>
    execute('workspace.rename', fields, { workspaceId: membership.workspace_id }).then(
      onClose,
      error => form.setError('name', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <Sheet
      visible
      title="Rename workspace"
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" isLoading={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
