import { listClientNames } from '@tidelane/domain/projects/clients';
import type { ReportFilter } from '@tidelane/domain/reports/reportFilter';
import { union } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { selectMembers, selectProjects } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { useUserLookup } from '../../store/useUserLookup';
import { useWorkspace } from '../../store/useWorkspace';
import { Avatar } from '../../ui/Avatar';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { MIN_SEARCHABLE_COUNT } from '../../ui/SearchField';
import { Select, type SelectOption } from '../../ui/Select';

interface ReportFilterChipsProps {
  filter: ReportFilter;
  onChange(filter: ReportFilter): void;
}

/** Narrows a report to one project, client or member. Archived projects and former members count. */
export function ReportFilterChips({ filter, onChange }: ReportFilterChipsProps): ReactElement {
  const workspaceId = useWorkspace().id;
  const getUser = useUserLookup();
  const projects = useDocuments(selectProjects);
  const memberIds = useDocuments(selectMembers).map(member => member.id);
  const formerMemberIds = useDocuments(
    tables => tables.workspaces.get(workspaceId)?.former_member_ids,
  );
  const users = union(memberIds, formerMemberIds ?? []).map(getUser);

  return (
    <ChipRow layout="scroll" label="Filters">
      <FilterChip
        label="Project"
        allLabel="All projects"
        value={filter.project_id}
        options={projects.map(({ id, name, color }) => ({ value: id, label: name, color }))}
        onChange={project_id => onChange({ ...filter, project_id })}
      />
      <FilterChip
        label="Client"
        allLabel="All clients"
        value={filter.client_name}
        options={listClientNames(projects).map(name => ({ value: name, label: name }))}
        onChange={client_name => onChange({ ...filter, client_name })}
      />
      <FilterChip
        label="Member"
        allLabel="All members"
        value={filter.member_id}
        options={users.map(user => ({
          value: user.userId,
          label: user.name,
          leading: <Avatar {...user} size={24} />,
        }))}
        onChange={member_id => onChange({ ...filter, member_id })}
      />
    </ChipRow>
  );
}

interface FilterChipProps {
  label: string;
  /** The label of the option that clears the filter. */
  allLabel: string;
  value: string | null;
  options: SelectOption[];
  onChange(value: string | null): void;
}

function FilterChip({ label, allLabel, value, options, onChange }: FilterChipProps): ReactElement {
  const chipLabel = options.find(option => option.value === value)?.label ?? label;
  return (
    <Select<string | null>
      label={label}
      value={value}
      options={[{ value: null, label: allLabel }, ...options]}
      isSearchable={options.length >= MIN_SEARCHABLE_COUNT}
      onChange={onChange}
      renderTrigger={openList => (
        <Chip
          role="button"
          label={chipLabel}
          isSelected={value !== null}
          trailingIcon={ChevronDown}
          onPress={openList}
        />
      )}
    />
  );
}
