import { projectFieldsSchema } from '@tidelane/domain/projects/insertProject';
import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAppNavigation } from '../../store/routes';
import { selectActiveProjects } from '../../store/selectors';
import { useCommands } from '../../store/useCommands';
import { useDocuments } from '../../store/useDocuments';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { suggestColor } from '../../ui/suggestColor';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { ImportButton } from './ImportButton';
import { ProjectFormFields } from './ProjectFormFields';
import { ProjectSourceFields, type ProjectSource } from './ProjectSourceFields';

interface NewProjectSheetProps {
  onClose(): void;
}

/** Creates a project and opens its board. Mount it to open it. */
export function NewProjectSheet({ onClose }: NewProjectSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { dispatch } = useCommands();
  const projects = useDocuments(selectActiveProjects);
  const [source, setSource] = useState<ProjectSource>({ projectId: null, includesTasks: false });
  const form = useSchemaForm({
    schema: projectFieldsSchema,
    defaultValues: {
      name: '',
      client_name: '',
      color: suggestColor(projects),
    },
  });

  const submitForm = form.handleSubmit(fields => {
    const projectId = createUuid();
    const project = { ...fields, project_id: projectId };
    const commandId = source.projectId
      ? dispatch('project.copy', {
          ...project,
          source_project_id: source.projectId,
          include_tasks: source.includesTasks,
        })
      : dispatch('project.create', project);
    if (!commandId) return;
    onClose();
    navigation.navigate('Board', { projectId });
  });

  return (
    <Sheet
      visible
      title="New project"
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Create project" onPress={submitForm} />}
    >
      <ProjectFormFields form={form} onSubmit={submitForm} />
      <ProjectSourceFields source={source} onChange={setSource} />
      <ImportButton onNavigate={onClose} />
    </Sheet>
  );
}
