import { workspaceFieldsSchema } from '@tidelane/domain/workspaces/module';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { getErrorMessage, useCommands } from '../../store/useCommands';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { createStyles } from '../../ui/createStyles';
import { FormTextField } from '../../ui/FormTextField';
import { useSchemaForm } from '../../ui/useSchemaForm';

interface NewWorkspaceCardProps {
  onCreated(workspaceId: string): void;
}

/** Creates a workspace from a name. */
export function NewWorkspaceCard({ onCreated }: NewWorkspaceCardProps): ReactElement {
  const styles = useStyles();
  const { execute } = useCommands();
  // One id for all attempts, so that a retry after a lost reply makes no second workspace.
  const [workspaceId] = useState(() => createUuid());
  const form = useSchemaForm({ schema: workspaceFieldsSchema, defaultValues: { name: '' } });

  const submitForm = form.handleSubmit(async fields => {
    try {
      await execute('workspace.create', fields, { workspaceId });
      onCreated(workspaceId);
    } catch (error) {
      form.setError('name', { message: getErrorMessage(error) });
    }
  });

  return (
    <Card style={styles.card}>
      <FormTextField
        control={form.control}
        name="name"
        label="New workspace"
        placeholder="Team or company"
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Create workspace"
        icon={Plus}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.md } }));
