import { shortenText } from '@tidelane/domain/importing/draft/fitText';
import { LIMITS } from '@tidelane/domain/limits';
import { projectFieldsSchema, type ProjectFields } from '@tidelane/domain/projects/insertProject';
import { palette } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { ProjectFormFields } from '../projects/ProjectFormFields';

interface ImportProjectSheetProps {
  defaultName: string;
  onSubmit(project: ProjectFields): void;
  onClose(): void;
}

/** Names the project that an import creates. Mount it to open it. */
export function ImportProjectSheet({
  defaultName,
  onSubmit,
  onClose,
}: ImportProjectSheetProps): ReactElement {
  const form = useSchemaForm({
    schema: projectFieldsSchema,
    defaultValues: {
      name: shortenText(defaultName, LIMITS.nameLength),
      client_name: '',
      color: palette[0].hex,
    },
  });
  const submitForm = form.handleSubmit(project => onSubmit(project));
  return (
    <Sheet
      visible
      title="Name the project"
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Start import" onPress={submitForm} />}
    >
      <ProjectFormFields form={form} onSubmit={submitForm} />
    </Sheet>
  );
}
