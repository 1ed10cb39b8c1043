import type { Day } from '@tidelane/domain/model/base';
import type { Project } from '@tidelane/domain/model/project';
import { findFirstOpenColumn } from '@tidelane/domain/scheduling/findFirstOpenColumn';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { selectActiveProjects, selectColumnsByProject } from '../../store/selectors';
import { useDayFormat } from '../../store/useDayFormat';
import { useDocuments } from '../../store/useDocuments';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';
import { CardComposer } from '../quickAdd/CardComposer';

interface AddTaskButtonProps {
  day: Day;
  /** Without it, the user chooses among the workspace's projects. */
  projectId: string | undefined;
}

/** Opens the composer for tasks due on `day`, in a project's first open column. */
export function AddTaskButton({ day, projectId }: AddTaskButtonProps): ReactElement {
  const dayLabel = useDayFormat().formatDay(day, 'weekdayDayMonth');
  const projects = useDocuments(selectActiveProjects).filter(
    ({ id }) => !projectId || id === projectId,
  );
  const columnsByProject = useDocuments(selectColumnsByProject);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [chosenProject, setChosenProject] = useState<Project>();
  const columns = (chosenProject && columnsByProject[chosenProject.id]) ?? [];
  const column = findFirstOpenColumn(columns) ?? columns[0];

  return (
    <>
      <IconButton
        icon={Plus}
        label={`Add a task on ${dayLabel}`}
        color="brand"
        onPress={() => (projects.length > 1 ? setIsMenuOpen(true) : setChosenProject(projects[0]))}
      />
      <MenuSheet
        visible={isMenuOpen}
        title="Choose a project"
        items={projects.map(project => ({
          label: project.name,
          description: project.client_name ?? undefined,
          color: project.color,
          onPress: () => setChosenProject(project),
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
      {chosenProject && column && (
        <CardComposer
          column={column}
          defaults={{ due_date: day }}
          subtitle={`Due ${dayLabel} · ${chosenProject.name}`}
          onClose={() => setChosenProject(undefined)}
        />
      )}
    </>
  );
}
