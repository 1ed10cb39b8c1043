import { listClientNames } from '@tidelane/domain/projects/clients';
import type { ProjectFields } from '@tidelane/domain/projects/insertProject';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { selectProjects } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { ColorPicker } from '../../ui/ColorPicker';
import { FormTextField } from '../../ui/FormTextField';

const MAX_SUGGESTION_COUNT = 8;

interface ProjectFormFieldsProps {
  form: UseFormReturn<ProjectFields, unknown, ProjectFields>;
  onSubmit(): void;
}

/** A project's name, client and color. The workspace's clients are offered as the user types. */
export function ProjectFormFields({ form, onSubmit }: ProjectFormFieldsProps): ReactElement {
  const { control, setValue } = form;
  const [clientName, color] = useWatch({ control, name: ['client_name', 'color'] });
  const typedText = clientName.trim().toLowerCase();
  const suggestions = listClientNames(useDocuments(selectProjects))
    .filter(name => name !== clientName && name.toLowerCase().includes(typedText))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Project name"
        placeholder="Spring launch"
        autoFocus
        onSubmitEditing={onSubmit}
      />
      <FormTextField
        control={control}
        name="client_name"
        label="Client (optional)"
        autoCapitalize="words"
        onSubmitEditing={onSubmit}
      />
      {suggestions.length > 0 && (
        <ChipRow layout="scroll" label="Suggestions">
          {suggestions.map(name => (
            <Chip
              key={name}
              label={name}
              onPress={() => setValue('client_name', name, { shouldDirty: true })}
            />
          ))}
        </ChipRow>
      )}
      <ColorPicker value={color} onChange={hex => setValue('color', hex, { shouldDirty: true })} />
    </>
  );
}
