import { listClientNames } from '@tidelane/domain/projects/clients';
import type { TeamScope } from '@tidelane/domain/team/teamScope';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ReactElement } from 'react';
import { createTableSelector, selectActiveProjects } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { Chip } from '../../ui/Chip';
import { IconTile } from '../../ui/IconTile';
import { Select, type SelectOption } from '../../ui/Select';

interface ScopeOption extends SelectOption {
  scope: TeamScope;
}

const ALL_PROJECTS: ScopeOption = {
  value: 'all',
  label: 'All projects',
  leading: <IconTile icon={Layers} size="small" />,
  scope: {},
};

const selectScopeOptions = createTableSelector(
  [selectActiveProjects],
  (projects): ScopeOption[] => [
    ALL_PROJECTS,
    ...projects.map(({ id, name, color }) => ({
      value: `project/${id}`,
      label: name,
      leading: <IconTile icon={SquareKanban} color={color} size="small" />,
      scope: { projectId: id },
    })),
    ...listClientNames(projects).map(clientName => ({
      value: `client/${clientName}`,
      label: clientName,
      description: 'Client',
      leading: <IconTile icon={Briefcase} tone="neutral" size="small" />,
      scope: { clientName },
    })),
  ],
);

/** Returns the option with `value`, or all projects once that project or client is gone. */
export function useScopeOption(value: string | undefined): ScopeOption {
  return useDocuments(selectScopeOptions).find(option => option.value === value) ?? ALL_PROJECTS;
}

interface ScopeSelectProps {
  selectedOption: ScopeOption;
  onChange(value: string): void;
}

/** Narrows Team to one project or one client. */
export function ScopeSelect({ selectedOption, onChange }: ScopeSelectProps): ReactElement {
  const options = useDocuments(selectScopeOptions);
  return (
    <Select
      label="Project or client"
      options={options}
      value={selectedOption.value}
      onChange={onChange}
      isSearchable
      renderTrigger={openList => (
        <Chip
          role="button"
          label={selectedOption.label}
          isSelected={selectedOption !== ALL_PROJECTS}
          trailingIcon={ChevronDown}
          onPress={openList}
        />
      )}
    />
  );
}
