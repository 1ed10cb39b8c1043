import { RETENTION_MS } from '@tidelane/domain/limits';
import type { Instant } from '@tidelane/domain/model/base';
import type { Task } from '@tidelane/domain/model/task';
import { queryChangedTasks } from '@tidelane/domain/tasks/taskQueries';
import { noop } from 'es-toolkit';
import type { Firestore } from 'firebase/firestore';
import { getRetryDelay } from '../backoff';
import type { DocumentStore } from '../DocumentStore';
import { listenToQuery } from '../remote/listeners';
import type { SavedTasks } from './SavedTasks';
import type { TaskLoader } from './TaskLoader';

/** `updated_at` is a commit's request time, and Firestore ends a request after 60 seconds. */
const OVERLAP_MS = 70_000;

/** The listener holds this many of the newest changes. Any others are read in pages. */
const WINDOW_SIZE = 100;

export interface TaskFeedOptions {
  firestore: Firestore;
  workspaceId: string;
  documents: DocumentStore;
  savedTasks: SavedTasks;
  loader: TaskLoader;
  fetchServerTime(): Promise<Instant>;
  onAllTasksLoaded(): void;
}

/** Brings a workspace's tasks up to date from the saved cursor, and keeps them so. */
export class TaskFeed {
  private subscription = new AbortController();
  private restartTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: TaskFeedOptions) {}

  restart(): void {
    this.stop();
    this.subscription = new AbortController();
    const { signal } = this.subscription;
    this.subscribe(signal).catch(() => this.retryAfterFailure(signal));
  }

  stop(): void {
    this.subscription.abort();
    clearTimeout(this.restartTimer);
    this.restartTimer = undefined;
  }

  private async subscribe(signal: AbortSignal): Promise<void> {
    const { savedTasks, loader, fetchServerTime, onAllTasksLoaded } = this.options;
    // Reading starts without waiting for the callable, which may be cold.
    const startTime = fetchServerTime();
    startTime.catch(noop);

    let cursor = savedTasks.cursor;
    if (cursor === null) {
      await loader.loadAllTasks(signal);
      if (signal.aborted) return;
      savedTasks.markComplete();
      onAllTasksLoaded();
      cursor = await startTime;
      if (signal.aborted) return;
      savedTasks.setCursor(cursor);
    }
    this.listenToChanges(cursor, startTime, signal);
  }

  private listenToChanges(cursor: Instant, startTime: Promise<Instant>, signal: AbortSignal): void {
    const { firestore, workspaceId, documents } = this.options;
    let readUntil = cursor - OVERLAP_MS;
    let newestTasks: Task[] = [];
    let catchUp = Promise.resolve();

    const query = { ...queryChangedTasks(workspaceId, readUntil), limit: WINDOW_SIZE };
    const unsubscribe = listenToQuery(firestore, query, update => {
      documents.mergeDocuments('tasks', update.changed);
      if (!update.isFromServer) return;
      newestTasks = update.listAll();
      // One failure rejects the rest of the chain, so the cursor never passes an unread change.
      catchUp = catchUp.then(() => {
        // A queued step takes the latest window, so a burst of commits is paged through once.
        const since = readUntil;
        readUntil = Math.max(readUntil, newestTasks[0]?.updated_at ?? 0);
        return this.completeCatchUp(newestTasks, since, startTime, signal);
      });
      catchUp.catch(() => this.retryAfterFailure(signal));
    });
    signal.addEventListener('abort', unsubscribe);
  }

  /** Reads the changes after `since` that `newestTasks` has no room for, then moves the cursor. */
  private async completeCatchUp(
    newestTasks: Task[],
    since: Instant,
    startTime: Promise<Instant>,
    signal: AbortSignal,
  ): Promise<void> {
    const { savedTasks, loader } = this.options;
    const lastInFullWindow = newestTasks[WINDOW_SIZE - 1];
    if (lastInFullWindow && lastInFullWindow.updated_at > since)
      await loader.loadChangedTasks(since, signal);

    const serverTime = await startTime;
    if (signal.aborted) return;
    this.failureCount = 0;
    const cursor = savedTasks.cursor ?? 0;
    if (serverTime - cursor > RETENTION_MS - OVERLAP_MS) {
      // Tombstones this old may have expired.
      savedTasks.setCursor(null);
      this.restart();
    } else if (lastInFullWindow) {
      // A slow commit can land below a full window unseen. A later restart reads the overlap.
      savedTasks.setCursor(Math.max(cursor, serverTime));
      this.restartTimer ??= setTimeout(() => this.restart(), 2 * OVERLAP_MS);
    } else {
      savedTasks.setCursor(Math.max(cursor, serverTime, newestTasks[0]?.updated_at ?? 0));
    }
  }

  private retryAfterFailure(signal: AbortSignal): void {
    if (signal.aborted) return;
    this.failureCount += 1;
    clearTimeout(this.restartTimer);
    this.restartTimer = setTimeout(() => this.restart(), getRetryDelay(this.failureCount));
  }
}
