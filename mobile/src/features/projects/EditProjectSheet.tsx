import type { Project } from '@tidelane/domain/model/project';
import { projectFieldsSchema } from '@tidelane/domain/projects/insertProject';
import { pickBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useCommands } from '../../store/useCommands';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { ProjectFormFields } from './ProjectFormFields';

interface EditProjectSheetProps {
  project: Project;
  onClose(): void;
}

/** Changes a project's name, client and color. Mount it to open it. */
export function EditProjectSheet({ project, onClose }: EditProjectSheetProps): ReactElement {
  const { dispatch } = useCommands();
  const form = useSchemaForm({
    schema: projectFieldsSchema,
    defaultValues: {
      name: project.name,
      color: project.color,
      client_name: project.client_name ?? '',
    },
  });

  const submitForm = form.handleSubmit(fields => {
    const changes = pickBy(fields, (value, name) => value !== form.formState.defaultValues?.[name]);
    if (dispatch('project.update', { ...changes, project_id: project.id })) onClose();
  });

  return (
    <Sheet
      visible
      title="Edit project"
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <ProjectFormFields form={form} onSubmit={submitForm} />
    </Sheet>
  );
}
