import type { Instant } from '@tidelane/domain/model/base';
import type { Task } from '@tidelane/domain/model/task';
import { range, throttle } from 'es-toolkit';
import type { DocumentStore } from '../DocumentStore';
import { isDocumentList, type SavedCopy } from '../storage/SavedCopy';

/** A change rewrites one chunk: about 150 of 10,000 tasks. */
const CHUNK_COUNT = 64;
const CHUNK_NAMES = range(CHUNK_COUNT).map(index => `tasks/${index}`);
const CURSOR_NAME = 'tasks/cursor';
const SAVE_INTERVAL_MS = 200;

function getChunkName(taskId: string): string {
  return `tasks/${parseInt(taskId.slice(0, 2), 16) % CHUNK_COUNT}`;
}

/** Saves a workspace's confirmed, unarchived tasks in chunks, together with their cursor. */
export class SavedTasks {
  /** The document store holds every task change made before this server time. */
  cursor: Instant | null = null;

  /** Whether every task has been loaded. Without a cursor they show, but must be loaded again. */
  isComplete = false;

  private readonly staleChunkNames = new Set(CHUNK_NAMES);
  private readonly scheduleSave = throttle(() => void this.saveChunks(), SAVE_INTERVAL_MS, {
    edges: ['trailing'],
  });
  private unsubscribe: (() => void) | undefined;
  private isStopped = false;

  constructor(
    private readonly documents: DocumentStore,
    private readonly savedCopy: SavedCopy,
  ) {}

  /** Loads the saved tasks. An incomplete or damaged copy is ignored. */
  async restoreTasks(): Promise<void> {
    const [cursor, ...chunks] =
      (await this.savedCopy.readValues([CURSOR_NAME, ...CHUNK_NAMES])) ?? [];
    if (this.isStopped) return;
    if ((cursor === null || typeof cursor === 'number') && chunks.every(isDocumentList)) {
      this.documents.mergeDocuments('tasks', chunks.flat() as Task[]);
      this.cursor = cursor;
      this.isComplete = true;
      this.staleChunkNames.clear();
    }
    this.unsubscribe = this.documents.subscribeToConfirmed((collection, ids) => {
      if (collection !== 'tasks') return;
      ids.forEach(id => this.staleChunkNames.add(getChunkName(id)));
      this.scheduleSave();
    });
  }

  markComplete(): void {
    this.isComplete = true;
    void this.saveChunks();
  }

  setCursor(cursor: Instant | null): void {
    this.cursor = cursor;
    this.scheduleSave();
  }

  flushSave(): void {
    this.scheduleSave.flush();
  }

  stop(): void {
    this.isStopped = true;
    this.flushSave();
    this.unsubscribe?.();
  }

  private async saveChunks(): Promise<void> {
    if (!this.isComplete) return;
    const chunks = new Map([...this.staleChunkNames].map(name => [name, [] as Task[]]));
    this.staleChunkNames.clear();
    for (const task of this.documents.getConfirmed('tasks').values()) {
      // Without the archived task, its pending create would show it again after a restart.
      if (task.archived && !this.documents.hasPendingWrite('tasks', task.id)) continue;
      chunks.get(getChunkName(task.id))?.push(task);
    }
    const isSaved = await this.savedCopy.writeValues({
      ...Object.fromEntries(chunks),
      [CURSOR_NAME]: this.cursor,
    });
    // A later cursor must not be saved without these chunks.
    if (!isSaved) chunks.forEach((_, name) => this.staleChunkNames.add(name));
  }
}
