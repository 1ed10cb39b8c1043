import {
  attachedFileSchema,
  getStorageKey,
  requireAttachmentCapacity,
} from '@tidelane/domain/attachments/attachmentRules';
import { parseInput } from '@tidelane/domain/commands/parseCommand';
import { Refusal } from '@tidelane/domain/commands/Refusal';
import type { Task } from '@tidelane/domain/model/task';
import { getTaskReference } from '@tidelane/domain/tasks/requireTask';
import type { Session } from '@tidelane/sync/Session';
import { v4 as createUuid } from 'uuid';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { LocalFile } from '../../services/FilePicker';
import type { FileStore } from '../../services/FileStore';
import type { FileCleaner } from './FileCleaner';

export interface Upload {
  /** Becomes the id of the attachment and of the command that creates it. */
  id: string;
  /** The storage key. */
  key: string;
  task: Task;
  file: LocalFile;
  /** From 0 to 1. */
  progress: number;
  hasFailed: boolean;
}

function getFileFields(file: LocalFile): z.input<typeof attachedFileSchema> {
  return { file_name: file.name, mime: file.mime, size_bytes: file.sizeBytes };
}

/** Uploads files for one session, and creates each attachment only after its upload succeeds. */
export class Uploader {
  /** The running and the failed uploads. */
  readonly store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));

  /** The uploads whose command has been issued and not refused. */
  private readonly submittedIds = new Set<string>();

  constructor(
    private readonly session: Session,
    private readonly fileStore: FileStore,
    private readonly cleaner: FileCleaner,
  ) {}

  /** Adds an upload to `store`, or throws a `Refusal` when `file` or `task` is over a limit. */
  createUpload(task: Task, file: LocalFile): Upload {
    parseInput(attachedFileSchema, getFileFields(file));
    requireAttachmentCapacity(task);
    const id = createUuid();
    const upload = { id, key: getStorageKey(task, id), task, file, progress: 0, hasFailed: false };
    this.store.setState(({ uploads }) => ({ uploads: [upload, ...uploads] }));
    return upload;
  }

  /** Starts or retries `upload`. A `Refusal` discards it; after any other rejection it is failed. */
  async runUpload(upload: Upload): Promise<void> {
    const { id } = upload;
    this.updateUpload(id, { progress: 0, hasFailed: false });
    try {
      if (!this.submittedIds.has(id)) await this.storeFile(upload);
      if (!this.isCanceled(id)) await this.createAttachment(upload);
      await this.endUpload(upload);
    } catch (error) {
      if (error instanceof Refusal) this.submittedIds.delete(id);
      if (error instanceof Refusal || this.isCanceled(id)) await this.endUpload(upload);
      else this.updateUpload(id, { hasFailed: true });
      throw error;
    }
  }

  /** `FileStore` cannot abort, so the file of a running upload is removed when it ends. */
  async cancelUpload(id: string): Promise<void> {
    const upload = this.findUpload(id);
    if (upload?.hasFailed) await this.endUpload(upload);
    else this.removeUpload(id);
  }

  private async storeFile({ id, key, file }: Upload): Promise<void> {
    await this.cleaner.holdFile(key);
    await this.fileStore.upload({ ...file, key }, progress => this.updateUpload(id, { progress }));
  }

  private async createAttachment({ id, key, task, file }: Upload): Promise<void> {
    const { commands, state } = this.session;
    const { workspace_id, project_id } = task;
    const payload = {
      ...getTaskReference(task),
      ...getFileFields(file),
      attachment_id: id,
      storage_key: key,
    };
    const options = { workspaceId: workspace_id, commandId: id };
    await this.cleaner.recordSubmission(key, { workspace_id, project_id, id });
    // Only the open workspace queues commands. A repeated command needs the server's receipt,
    // because the device would refuse it if the first one was applied.
    const canQueue = state.getState().workspace?.id === workspace_id && !this.submittedIds.has(id);
    this.submittedIds.add(id);
    if (canQueue) commands.dispatch('attachment.create', payload, options);
    else await commands.execute('attachment.create', payload, options);
  }

  /** Removes the file, unless its attachment exists or may still be created. */
  private async endUpload({ id, key }: Upload): Promise<void> {
    this.removeUpload(id);
    this.cleaner.releaseFile(key);
    if (!this.submittedIds.has(id)) await this.cleaner.removeUnattachedFiles([key]);
  }

  private isCanceled(id: string): boolean {
    return this.session.isStopped || !this.findUpload(id);
  }

  private findUpload(id: string): Upload | undefined {
    return this.store.getState().uploads.find(upload => upload.id === id);
  }

  private updateUpload(id: string, fields: Partial<Upload>): void {
    this.store.setState(({ uploads }) => ({
      uploads: uploads.map(upload => (upload.id === id ? { ...upload, ...fields } : upload)),
    }));
  }

  private removeUpload(id: string): void {
    this.store.setState(({ uploads }) => ({ uploads: uploads.filter(upload => upload.id !== id) }));
  }
}
