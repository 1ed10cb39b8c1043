import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Day } from '../model/base';
import type { Project } from '../model/project';
import type { Task } from '../model/task';
import type { TimeEntry } from '../model/timeEntry';
import { createTextSchema, idSchema, userIdSchema } from '../schemas';
import { isOpen, isOverdue } from '../tasks/progress';
import type { Period } from './periods';

/** The client name under which the projects without a client are reported. */
export const NO_CLIENT = '';

/** A null field matches everything. */
export const reportFilterSchema = z.strictObject({
  project_id: idSchema.nullable(),
  client_name: createTextSchema('client name', LIMITS.nameLength).nullable(),
  member_id: userIdSchema.nullable(),
});

export type ReportFilter = z.infer<typeof reportFilterSchema>;

export const EMPTY_REPORT_FILTER: ReportFilter = {
  project_id: null,
  client_name: null,
  member_id: null,
};

/** The task fields that a report reads. */
export const REPORT_TASK_FIELDS = [
  'project_id',
  'archived',
  'due_date',
  'assignee_ids',
  'completed_at',
  'completed_by_ids',
] as const;

export type ReportTask = Pick<Task, (typeof REPORT_TASK_FIELDS)[number]>;

/** Decides what a report counts. The figures and the lists behind them share it. */
export class ReportScope {
  private readonly projectsById: Map<string, Project>;

  constructor(
    projects: readonly Project[],
    private readonly filter: ReportFilter,
  ) {
    const matches = projects.filter(project => matchesProject(project, filter));
    this.projectsById = new Map(matches.map(project => [project.id, project]));
  }

  includesProject(projectId: string): boolean {
    return this.projectsById.has(projectId);
  }

  includesAnyUser(userIds: readonly string[]): boolean {
    return this.filter.member_id === null || userIds.includes(this.filter.member_id);
  }

  includesTime({ project_id, user_id }: Pick<TimeEntry, 'project_id' | 'user_id'>): boolean {
    return this.includesProject(project_id) && this.includesAnyUser([user_id]);
  }

  /** Archived tasks and projects count. */
  includesCompleted(task: ReportTask, period: Period): boolean {
    return (
      task.completed_at !== null &&
      task.completed_at >= period.starts_at &&
      task.completed_at < period.ends_at &&
      this.includesProject(task.project_id) &&
      this.includesAnyUser(task.completed_by_ids)
    );
  }

  /** Archived tasks and projects do not count. */
  includesOpen(task: ReportTask): boolean {
    return (
      isOpen(task) &&
      !task.archived &&
      this.projectsById.get(task.project_id)?.archived === false &&
      this.includesAnyUser(task.assignee_ids)
    );
  }

  includesOverdue(task: ReportTask, today: Day): boolean {
    return this.includesOpen(task) && isOverdue(task, today);
  }
}

function matchesProject(project: Project, { project_id, client_name }: ReportFilter): boolean {
  const projectClient = (project.client_name ?? NO_CLIENT).toLowerCase();
  return (
    !project.deleted &&
    (project_id === null || project_id === project.id) &&
    (client_name === null || client_name.toLowerCase() === projectClient)
  );
}
