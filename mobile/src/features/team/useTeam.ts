import type { Column } from '@tidelane/domain/model/column';
import type { Member } from '@tidelane/domain/model/member';
import type { Project } from '@tidelane/domain/model/project';
import type { Task } from '@tidelane/domain/model/task';
import { groupByAssignee, type AssigneeId } from '@tidelane/domain/team/groupByAssignee';
import { getSoloMemberId } from '@tidelane/domain/team/soloMember';
import { isProjectInScope, type TeamScope } from '@tidelane/domain/team/teamScope';
import { useMemo } from 'react';
import {
  createTableSelector,
  selectActiveProjects,
  selectAssignableMembers,
  selectColumnsByProject,
} from '../../store/selectors';
import { useFocusedDocuments } from '../../store/useFocusedDocuments';
import { selectOpenTasks } from '../assignees/assigneeSelectors';

/** A member with their open tasks or, when `id` is null, the open tasks that have nobody. */
export interface Assignee {
  id: AssigneeId;
  name: string;
  member: Member | undefined;
  tasks: Task[];
}

export interface Team {
  /** Each task once, however many assignees it has. */
  openTasks: Task[];
  /** The admins and members by name, then Unassigned. */
  assignees: Assignee[];
  projects: Project[];
  columnsByProject: Record<string, Column[]>;
}

const selectTeamDocuments = createTableSelector(
  [selectOpenTasks, selectAssignableMembers, selectActiveProjects, selectColumnsByProject],
  (openTasks, members, projects, columnsByProject) => ({
    openTasks,
    members,
    projects,
    columnsByProject,
  }),
);

/** Returns who has which open tasks in the projects of `scope`. */
export function useTeam({ projectId, clientName }: TeamScope): Team {
  const documents = useFocusedDocuments(selectTeamDocuments);
  return useMemo(() => {
    const projects = documents.projects.filter(project =>
      isProjectInScope(project, { projectId, clientName }),
    );
    const projectIds = new Set(projects.map(project => project.id));
    const openTasks = documents.openTasks.filter(task => projectIds.has(task.project_id));
    return {
      openTasks,
      assignees: listAssignees(openTasks, documents.members),
      projects,
      columnsByProject: documents.columnsByProject,
    };
  }, [documents, projectId, clientName]);
}

/** A solo member has every task, so that list has no Unassigned. */
function listAssignees(openTasks: Task[], members: Member[]): Assignee[] {
  const membersById = new Map<AssigneeId, Member>(members.map(member => [member.id, member]));
  const soloMemberId = getSoloMemberId(members);
  const tasksByAssignee = soloMemberId
    ? new Map([[soloMemberId, openTasks]])
    : groupByAssignee(
        openTasks,
        members.map(member => member.id),
      );
  return [...tasksByAssignee].map(([id, tasks]) => {
    const member = membersById.get(id);
    return { id, name: member?.display_name ?? 'Unassigned', member, tasks };
  });
}
