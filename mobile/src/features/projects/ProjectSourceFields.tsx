import { isImportUnfinished } from '@tidelane/domain/importing/importProgress';
import type { ReactElement } from 'react';
import { selectProjectColumns, selectProjects } from '../../store/selectors';
import { useDocuments } from '../../store/useDocuments';
import { Select } from '../../ui/Select';
import { SwitchRow } from '../../ui/SwitchRow';

export interface ProjectSource {
  /** Null starts from the default columns. */
  projectId: string | null;
  includesTasks: boolean;
}

interface ProjectSourceFieldsProps {
  source: ProjectSource;
  onChange(source: ProjectSource): void;
}

/** Chooses the project whose columns, and optionally tasks, a new project starts with. */
export function ProjectSourceFields({
  source,
  onChange,
}: ProjectSourceFieldsProps): ReactElement | null {
  const projects = useDocuments(selectProjects).filter(project => !isImportUnfinished(project));
  const columns = useDocuments(tables => selectProjectColumns(tables, source.projectId ?? ''));
  if (projects.length === 0) return null;

  const options = [
    { value: null, label: 'An empty board' },
    ...projects.map(project => ({
      value: project.id,
      label: `A copy of ${project.name}`,
      description: project.archived ? 'Archived' : undefined,
      color: project.color,
    })),
  ];
  return (
    <>
      <Select
        label="Start from"
        options={options}
        value={source.projectId}
        onChange={projectId => onChange({ ...source, projectId })}
        hint={columns.map(column => column.name).join(' · ')}
      />
      {source.projectId !== null && (
        <SwitchRow
          label="Copy its tasks too"
          description="With their subtasks and plans. Done tasks start again in the first column."
          value={source.includesTasks}
          onChange={includesTasks => onChange({ ...source, includesTasks })}
        />
      )}
    </>
  );
}
