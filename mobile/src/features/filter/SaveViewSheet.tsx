import { nameSchema } from '@tidelane/domain/schemas';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { getErrorMessage } from '../../store/useCommands';
import { Button } from '../../ui/Button';
import { confirmAction } from '../../ui/confirmAction';
import { FormTextField } from '../../ui/FormTextField';
import { InlineNotice } from '../../ui/InlineNotice';
import { Sheet } from '../../ui/Sheet';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { useBoardFilter } from './boardFilter';
import type { ParsedView } from './useSavedViews';
import { useViewWriter } from './useViewWriter';

const viewFormSchema = z.object({ name: nameSchema });

interface SaveViewSheetProps {
  /** The form keeps a typed name while the sheet is hidden. */
  visible: boolean;
  projectId: string;
  views: ParsedView[];
  onClose(): void;
}

/** Saves the board's filter under a name, and asks before it replaces a view of that name. */
export function SaveViewSheet({
  visible,
  projectId,
  views,
  onClose,
}: SaveViewSheetProps): ReactElement {
  const filter = useBoardFilter(projectId);
  const { isConnected, saveView } = useViewWriter(projectId);
  const form = useSchemaForm({ schema: viewFormSchema, defaultValues: { name: '' } });
  const { isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ name }) => {
    const existingView = views.find(view => view.name.toLowerCase() === name.toLowerCase());
    if (existingView && !(await confirmReplacement(existingView))) return;
    try {
      await saveView({ id: existingView?.id ?? createUuid(), name, filter });
      form.reset();
      onClose();
    } catch (error) {
      form.setError('name', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      visible={visible}
      title="Save view"
      subtitle="Only you see it, on all your devices."
      onClose={onClose}
      footer={
        <Button
          label="Save"
          isLoading={isSubmitting}
          disabled={!isConnected}
          onPress={submitForm}
        />
      }
    >
      {!isConnected && (
        <InlineNotice
          tone="warning"
          message="Saving a view needs a connection. The filter stays on this board in the meantime."
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="My urgent work"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={isConnected && !isSubmitting ? () => submitForm() : undefined}
      />
    </Sheet>
  );
}

function confirmReplacement(view: ParsedView): Promise<boolean> {
  return confirmAction({
    title: `Replace the view “${view.name}”?`,
    message: 'You already have a view of this name. It will show the current filter.',
    confirmLabel: 'Replace',
  });
}
