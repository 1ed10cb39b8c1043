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
import { removeFiles } from './fileCleanup';

export interface Upload {
  /** Becomes the id of the attachment and of the command that creates it. */
  id: string;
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

  constructor(
    private readonly session: Session,
    private readonly fileStore: FileStore,
  ) {}

  /** Adds an upload to `store`, or throws a `Refusal` when `file` or `task` is over a limit. */
  createUpload(task: Task, file: LocalFile): Upload {
    parseInput(attachedFileSchema, getFileFields(file));
    requireAttachmentCapacity(task);
    const upload = { id: createUuid(), task, file, progress: 0, hasFailed: false };
    this.store.setState(({ uploads }) => ({ uploads: [upload, ...uploads] }));
    return upload;
  }

  /** Starts or retries `upload`. A `Refusal` discards it; after any other rejection it is failed. */
  async runUpload(upload: Upload): Promise<void> {
    const { id, task, file } = upload;
    const key = getStorageKey(task, id);
    this.updateUpload(id, { progress: 0, hasFailed: false });
    try {
      await this.fileStore.upload({ ...file, key }, progress =>
        this.updateUpload(id, { progress }),
      );
      if (this.isDiscarded(id)) await removeFiles(this.fileStore, [key]);
      else await this.createAttachment(upload, key);
      this.discardUpload(id);
    } catch (error) {
      if (error instanceof Refusal) {
        this.discardUpload(id);
        await removeFiles(this.fileStore, [key]);
      } else {
        this.updateUpload(id, { hasFailed: true });
      }
      throw error;
    }
  }

  /** `FileStore` cannot abort, so the file of a running upload is removed when it ends. */
  discardUpload(id: string): void {
    this.store.setState(({ uploads }) => ({ uploads: uploads.filter(upload => upload.id !== id) }));
  }

  private isDiscarded(id: string): boolean {
    return !this.store.getState().uploads.some(upload => upload.id === id);
  }

  private updateUpload(id: string, fields: Partial<Upload>): void {
    this.store.setState(({ uploads }) => ({
      uploads: uploads.map(upload => (upload.id === id ? { ...upload, ...fields } : upload)),
    }));
  }

  private async createAttachment({ id, task, file }: Upload, key: string): Promise<void> {
    const { commands, state } = this.session;
    const payload = {
      ...getTaskReference(task),
      ...getFileFields(file),
      attachment_id: id,
      storage_key: key,
    };
    const options = { workspaceId: task.workspace_id, commandId: id };
    // A command can be queued only while its workspace is the open one.
    if (state.getState().workspace?.id === task.workspace_id) {
      commands.dispatch('attachment.create', payload, options);
    } else {
      await commands.execute('attachment.create', payload, options);
    }
  }
}
