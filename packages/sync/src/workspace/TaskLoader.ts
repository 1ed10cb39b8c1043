import type { Instant } from '@tidelane/domain/model/base';
import { queryProjects } from '@tidelane/domain/projects/projectQueries';
import { queryBoardTasks, queryChangedTasks } from '@tidelane/domain/tasks/taskQueries';
import { sortBy } from 'es-toolkit';
import type { Firestore } from 'firebase/firestore';
import type { DocumentStore } from '../DocumentStore';
import { fetchAllDocuments, QueryPager } from '../remote/QueryPager';

const CONCURRENT_PAGE_COUNT = 4;

/** A small first page puts the top of each board on screen sooner. */
const FIRST_PAGE_SIZE = 100;

/** Reads a workspace's tasks into the document store in pages. */
export class TaskLoader {
  /** The project whose pages `loadAllTasks` reads first. */
  priorityProjectId: string | null = null;

  constructor(
    private readonly firestore: Firestore,
    private readonly documents: DocumentStore,
    private readonly workspaceId: string,
  ) {}

  /** Reads every unarchived task, and drops the stored tasks that no longer are one. */
  async loadAllTasks(signal: AbortSignal): Promise<void> {
    const staleIds = new Set(this.documents.getConfirmed('tasks').keys());
    const projects = await fetchAllDocuments(this.firestore, queryProjects(this.workspaceId));
    let loads = projects.map(({ id }) => ({
      projectId: id,
      pageCount: 0,
      pager: new QueryPager(
        this.firestore,
        queryBoardTasks({ workspace_id: this.workspaceId, project_id: id }),
      ),
    }));

    while (loads.length > 0) {
      const nextLoads = sortBy(loads, [
        load => (load.projectId === this.priorityProjectId ? 0 : 1),
      ]).slice(0, CONCURRENT_PAGE_COUNT);
      const pages = await Promise.all(
        nextLoads.map(load =>
          load.pager.fetchNextPage(load.pageCount++ === 0 ? FIRST_PAGE_SIZE : undefined),
        ),
      );
      if (signal.aborted) return;
      const tasks = pages.flat();
      tasks.forEach(task => staleIds.delete(task.id));
      this.documents.mergeDocuments('tasks', tasks);
      loads = loads.filter(load => load.pager.hasNextPage);
    }
    if (!signal.aborted) this.documents.mergeDocuments('tasks', [], [...staleIds]);
  }

  async loadChangedTasks(since: Instant, signal: AbortSignal): Promise<void> {
    const pager = new QueryPager(this.firestore, queryChangedTasks(this.workspaceId, since));
    while (pager.hasNextPage) {
      const tasks = await pager.fetchNextPage();
      if (signal.aborted) return;
      this.documents.mergeDocuments('tasks', tasks);
    }
  }
}
