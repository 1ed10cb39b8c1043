import { z } from 'zod';
import { queryColumns } from '../columns/columnQueries';
import type { WriteContext } from '../commands/context';
import { defineCommand, type JobDefinition } from '../commands/definitions';
import { deriveId } from '../commands/deriveId';
import { enqueueJob } from '../commands/jobs';
import { Refusal } from '../commands/Refusal';
import type { Documents } from '../model/collections';
import type { Column } from '../model/column';
import { comparePositions } from '../ordering';
import { getInitialColumnId, insertProject, projectFieldsSchema } from '../projects/insertProject';
import { requireCompleteProject } from '../projects/requireProject';
import { findFirstOpenColumn } from '../scheduling/findFirstOpenColumn';
import { idSchema } from '../schemas';
import { copyItems, copyPlans, copySubtasks, type TargetResolver } from './copyDocuments';
import { copyProjectTasks, type TargetColumns } from './copyProjectTasks';
import { queryJobsOfType, queryProjectPage, type CopiedCollection } from './copyQueries';
import { readPage } from './readPage';

interface ProjectCopy<C extends CopiedCollection = CopiedCollection> {
  source_project_id: string;
  target_project_id: string;
  /** In the order in which the target's columns were created. */
  source_column_ids: string[];
  collection: C;
  after_id: string;
}

type PageCopier<C extends CopiedCollection> = (
  context: WriteContext,
  documents: Documents[C][],
  getTarget: TargetResolver,
  columns: TargetColumns,
) => void;

const PAGE_COPIERS: { [C in CopiedCollection]: PageCopier<C> } = {
  tasks: copyProjectTasks,
  subtasks: copySubtasks,
  checklist_items: copyItems,
  plans: copyPlans,
};

/** Parents precede their children. */
const COPY_ORDER: CopiedCollection[] = ['tasks', 'subtasks', 'checklist_items', 'plans'];

function listColumns({ transaction, workspaceId }: WriteContext, projectId: string): Column[] {
  return transaction
    .query(queryColumns({ workspace_id: workspaceId, project_id: projectId }))
    .sort(comparePositions);
}

/** Returns undefined once the target project has been deleted. */
function findTargetColumns(context: WriteContext, copy: ProjectCopy): TargetColumns | undefined {
  const { target_project_id: id } = copy;
  const project = context.transaction.get('projects', { workspace_id: context.workspaceId, id });
  const columns = listColumns(context, id);
  const first = findFirstOpenColumn(columns) ?? columns[0];
  if (!project || project.deleted || !first) return undefined;

  const bySourceId = new Map(
    copy.source_column_ids.map((sourceId, index) => {
      const targetId = getInitialColumnId(id, index);
      return [sourceId, columns.find(column => column.id === targetId)];
    }),
  );
  return { bySourceId, first };
}

/** Copies one page of `copy.collection`. Returns the cursor of its next page, if any. */
function copyPage<C extends CopiedCollection>(
  context: WriteContext,
  copy: ProjectCopy<C>,
  columns: TargetColumns,
): string | undefined {
  const source = { workspace_id: context.workspaceId, project_id: copy.source_project_id };
  const getTarget: TargetResolver = sourceTaskId => ({
    workspace_id: context.workspaceId,
    project_id: copy.target_project_id,
    id: deriveId(copy.target_project_id, sourceTaskId),
  });
  const page = readPage(context, queryProjectPage(copy.collection, source, copy.after_id));
  PAGE_COPIERS[copy.collection](context, page.documents, getTarget, columns);
  return page.nextAfterId;
}

export const copyProjectJob: JobDefinition<ProjectCopy> = {
  type: 'project.copy_tasks',
  runStep(context, copy) {
    const columns = findTargetColumns(context, copy);
    if (!columns) return null;
    const nextAfterId = copyPage(context, copy, columns);
    if (nextAfterId) return { ...copy, after_id: nextAfterId };
    const nextCollection = COPY_ORDER[COPY_ORDER.indexOf(copy.collection) + 1];
    return nextCollection ? { ...copy, collection: nextCollection, after_id: '' } : null;
  },
};

/** Lists the project copies whose job has not finished. A phone has no jobs, and lists none. */
export function listRunningCopies({ transaction, workspaceId }: WriteContext): ProjectCopy[] {
  const jobs = transaction.query(queryJobsOfType(workspaceId, copyProjectJob.type));
  return jobs.map(job => job.params as ProjectCopy);
}

/** Creates a project with the columns of `source_project_id`, which may be archived. */
export const copyProject = defineCommand({
  schema: projectFieldsSchema.extend({
    project_id: idSchema,
    source_project_id: idSchema,
    include_tasks: z.boolean(),
  }),
  permission: 'manage_projects',
  summary: 'Create a project from a copy',
  getTypedText: payload => payload.name,
  apply(context, { project_id, source_project_id, include_tasks, ...fields }): void {
    requireCompleteProject(context, source_project_id);
    const columns = listColumns(context, source_project_id);
    insertProject(context, project_id, fields, columns);
    if (!include_tasks) return;
    if (listRunningCopies(context).some(copy => copy.target_project_id === source_project_id)) {
      throw new Refusal(
        'forbidden',
        'That project is still being filled. Copy it again in a moment.',
      );
    }
    enqueueJob(context, copyProjectJob, {
      source_project_id,
      target_project_id: project_id,
      source_column_ids: columns.map(column => column.id),
      collection: 'tasks',
      after_id: '',
    });
  },
});
