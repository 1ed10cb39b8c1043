import { queryByWorkspace } from '@tidelane/domain/data/scopeQueries';
import type { Instant } from '@tidelane/domain/model/base';
import { queryProjects } from '@tidelane/domain/projects/projectQueries';
import type { Firestore } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import type { DocumentStore } from '../DocumentStore';
import type { SavedCopy } from '../storage/SavedCopy';
import { WatchRegistry, type WatchHandle } from '../watches/WatchRegistry';
import { SavedTasks } from './SavedTasks';
import { TaskFeed } from './TaskFeed';
import { TaskLoader } from './TaskLoader';

export interface WorkspaceSyncOptions {
  firestore: Firestore;
  workspaceId: string;
  documents: DocumentStore;
  savedCopy: SavedCopy;
  fetchServerTime(): Promise<Instant>;
  onAccessDenied(): void;
}

/** Each flag is true once the data is there, from the saved copy or from the server. */
export interface WorkspaceStatus {
  /** Projects, columns, members, labels and categories. */
  isStructureLoaded: boolean;
  areTasksLoaded: boolean;
}

/** Keeps the local copy of one workspace in memory, on the device and up to date. */
export class WorkspaceSync {
  readonly id: string;
  readonly status = createStore<WorkspaceStatus>(() => ({
    isStructureLoaded: false,
    areTasksLoaded: false,
  }));
  readonly watches: WatchRegistry;

  /** Resolves once the saved copy, if any, is in the document store. */
  readonly restored: Promise<void>;

  private readonly savedTasks: SavedTasks;
  private readonly loader: TaskLoader;
  private readonly feed: TaskFeed;
  private readonly unsubscribe: () => void;
  private isStopped = false;

  constructor(private readonly options: WorkspaceSyncOptions) {
    const { firestore, workspaceId, documents, savedCopy } = options;
    this.id = workspaceId;
    this.watches = new WatchRegistry(firestore, documents, savedCopy);
    this.savedTasks = new SavedTasks(documents, savedCopy);
    this.loader = new TaskLoader(firestore, documents, workspaceId);
    this.feed = new TaskFeed({
      ...options,
      savedTasks: this.savedTasks,
      loader: this.loader,
      onAllTasksLoaded: () => this.status.setState({ areTasksLoaded: true }),
    });
    this.unsubscribe = documents.subscribeToConfirmed((collection, ids) => {
      if (collection === 'projects') this.dropTasksOfDeletedProjects(ids);
    });
    this.restored = this.restoreCopy();
    this.refetchTasks();
  }

  /** Makes a first load read this project's tasks ahead of the others. */
  prioritizeProject(projectId: string): void {
    this.loader.priorityProjectId = projectId;
  }

  /** Reads the task changes since the cursor and subscribes again. */
  refetchTasks(): void {
    void this.restored.then(() => {
      if (!this.isStopped) this.feed.restart();
    });
  }

  flushSaves(): void {
    this.watches.flushSaves();
    this.savedTasks.flushSave();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.feed.stop();
    this.watches.stopAll();
    this.savedTasks.stop();
  }

  private async restoreCopy(): Promise<void> {
    const handles = this.watchStructure();
    for (const handle of handles) {
      handle.status.subscribe(() => {
        const isStructureLoaded = handles.every(({ status }) => status.getState() !== 'loading');
        this.status.setState({ isStructureLoaded });
      });
    }
    await Promise.all([this.savedTasks.restoreTasks(), ...handles.map(handle => handle.restored)]);
    this.status.setState({ areTasksLoaded: this.savedTasks.isComplete });
  }

  private watchStructure(): WatchHandle[] {
    const collections = ['columns', 'labels', 'categories'] as const;
    return [
      this.watches.watchDocument('workspaces', { id: this.id }),
      this.watches.watchQuery(queryProjects(this.id)),
      this.watches.watchQuery(queryByWorkspace('members', this.id), this.options.onAccessDenied),
      ...collections.map(collection =>
        this.watches.watchQuery(queryByWorkspace(collection, this.id)),
      ),
    ];
  }

  /** The tasks of a deleted project leave no tombstones. */
  private dropTasksOfDeletedProjects(changedProjectIds: string[]): void {
    const { documents } = this.options;
    const deletedIds = changedProjectIds.filter(
      id => documents.getConfirmed('projects').get(id)?.deleted !== false,
    );
    if (deletedIds.length === 0) return;
    const tasks = [...documents.getConfirmed('tasks').values()];
    const taskIds = tasks.filter(task => deletedIds.includes(task.project_id)).map(task => task.id);
    documents.mergeDocuments('tasks', [], taskIds);
  }
}
