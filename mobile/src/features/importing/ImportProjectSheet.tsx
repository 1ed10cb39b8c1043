import { shortenText } from '@tidelane/domain/importing/draft/fitText';
import { LIMITS } from '@tidelane/domain/limits';
import { projectFieldsSchema, type ProjectFields } from '@tidelane/domain/projects/insertProject';
import type { ReactElement } from 'react';
import { selectActiveProjects } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { suggestColor } from '../../ui/suggestColor';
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
  const projects = useDocuments(selectActiveProjects);
  const form = useSchemaForm({
    schema: projectFieldsSchema,
    defaultValues: {
      name: shortenText(defaultName, LIMITS.nameLength),
      client_name: '',
      color: suggestColor(projects),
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
