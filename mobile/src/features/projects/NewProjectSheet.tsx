import { projectFieldsSchema } from '@tidelane/domain/projects/insertProject';
import { palette } from '@tidelane/theme';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAppNavigation } from '../../store/routes';
import { useCommands } from '../../store/useCommands';
import { useDocuments } from '../../store/useDocuments';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { ImportButton } from './ImportButton';
import { ProjectFormFields } from './ProjectFormFields';

interface NewProjectSheetProps {
  onClose(): void;
}

/** Creates a project and opens its board. Mount it to open it. */
export function NewProjectSheet({ onClose }: NewProjectSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { dispatch } = useCommands();
  const projectCount = useDocuments(tables => tables.projects.size);
  const form = useSchemaForm({
    schema: projectFieldsSchema,
    defaultValues: {
      name: '',
      client_name: '',
      color: palette[projectCount % palette.length]?.hex,
    },
  });

  const submitForm = form.handleSubmit(fields => {
    const projectId = createUuid();
    if (!dispatch('project.create', { ...fields, project_id: projectId })) return;
    onClose();
    navigation.navigate('Board', { projectId });
  });

  return (
    <Sheet
      visible
      title="New project"
      onClose={onClose}
      footer={<Button label="Create project" onPress={submitForm} />}
    >
      <ProjectFormFields form={form} onSubmit={submitForm} />
      <ImportButton onNavigate={onClose} />
    </Sheet>
  );
}
