import { removedFilesSchema } from '@tidelane/domain/attachments/removedFiles';
import type { Command, CommandOutcome } from '@tidelane/domain/commands/protocol';
import type { CommandPayload } from '@tidelane/domain/commands/registry';
import { RETENTION_MS } from '@tidelane/domain/limits';
import { isPending, isRetryable } from '@tidelane/sync/outbox/OutboxEntry';
import { fetchDocument } from '@tidelane/sync/remote/fetchDocument';
import type { Session, SessionOptions } from '@tidelane/sync/Session';
import { noop } from 'es-toolkit';
import type { FileStore } from '../../services/FileStore';
import { FileJournal, type FileRecord, type SubmittedRecord } from './FileJournal';
import { removeFiles } from './removeFiles';

/** Longer than a command can wait for its turn, travel and run on the server. */
const SUBMISSION_TIMEOUT_MS = 5 * 60_000;

interface FileCleanerOptions extends Pick<SessionOptions, 'firestore' | 'storage' | 'getTime'> {
  session: Session;
  fileStore: FileStore;
}

/**
 * Removes the files that no attachment names. Each file is in the journal before it can become one
 * of them, so that `sweepFiles` finishes what a closed app or a lost connection interrupted.
 */
export class FileCleaner {
  private readonly journal: FileJournal;

  /** The keys of the uploads that are running or can be retried. */
  private readonly heldKeys = new Set<string>();

  constructor(private readonly options: FileCleanerOptions) {
    const { session, storage } = options;
    this.journal = new FileJournal(storage, session.account.id);
    session.commands.subscribeToOutcomes((command, outcome) => {
      this.handleOutcome(command, outcome).catch(noop);
    });
  }

  /** Call it before the upload to `key` starts. Sweeps skip the file until `releaseFile`. */
  holdFile(key: string): Promise<void> {
    this.heldKeys.add(key);
    return this.writeRecords([key], { status: 'unattached' });
  }

  /** Call it before issuing the command that creates `attachment`. */
  recordSubmission(key: string, attachment: SubmittedRecord['attachment']): Promise<void> {
    const submitted_at = this.options.getTime();
    return this.writeRecords([key], { status: 'submitted', attachment, submitted_at });
  }

  releaseFile(key: string): void {
    this.heldKeys.delete(key);
  }

  /** Removes files that can have no attachment. It never rejects: a sweep retries what fails. */
  async removeUnattachedFiles(keys: string[]): Promise<void> {
    await this.writeRecords(keys, { status: 'unattached' }).catch(noop);
    const removedKeys = await removeFiles(this.options.fileStore, keys);
    await this.journal.removeRecords(removedKeys).catch(noop);
  }

  /** Settles the journal. A file whose attachment cannot be read is kept for a later sweep. */
  async sweepFiles(): Promise<void> {
    const unattachedKeys: string[] = [];
    for (const key of await this.journal.listKeys()) {
      const status = await this.fetchFileStatus(key).catch(() => 'unknown');
      if (status === 'attached') await this.journal.removeRecords([key]);
      if (status === 'unattached') unattachedKeys.push(key);
    }
    await this.removeUnattachedFiles(unattachedKeys);
  }

  private async fetchFileStatus(key: string): Promise<'attached' | 'unattached' | 'unknown'> {
    if (this.heldKeys.has(key)) return 'unknown';
    const record = await this.journal.readRecord(key);
    if (record?.status === 'unattached') return 'unattached';
    if (!record || this.canStillBeApplied(record)) return 'unknown';
    const attachment = await fetchDocument(
      this.options.firestore,
      'attachments',
      record.attachment,
    );
    return attachment ? 'attached' : 'unattached';
  }

  private canStillBeApplied({ attachment, submitted_at }: SubmittedRecord): boolean {
    const { session, getTime } = this.options;
    const { entries } = session.outbox.store.getState();
    const entry = entries.find(({ command }) => command.id === attachment.id);
    if (entry && (isPending(entry) || isRetryable(entry))) return true;
    return getTime() - submitted_at < SUBMISSION_TIMEOUT_MS;
  }

  private async handleOutcome(command: Command, outcome: CommandOutcome): Promise<void> {
    if (command.type === 'attachment.create') {
      await this.handleCreationOutcome(command, outcome);
    } else if (outcome.status === 'applied') {
      const { data } = removedFilesSchema.safeParse(outcome.result);
      if (data) await this.removeUnattachedFiles(data.removed_storage_keys);
    }
  }

  private async handleCreationOutcome(command: Command, { status }: CommandOutcome): Promise<void> {
    const keys = [(command.payload as CommandPayload<'attachment.create'>).storage_key];
    // Once its receipt has expired, an applied command is refused when it is sent again.
    const hasReceipt = this.options.getTime() - command.issued_at < RETENTION_MS;
    if (status === 'applied') await this.journal.removeRecords(keys);
    if (status === 'refused' && hasReceipt) await this.removeUnattachedFiles(keys);
  }

  /** Rejects after the session has stopped, because a sign-out must leave no data on the device. */
  private async writeRecords(keys: string[], record: FileRecord): Promise<void> {
    if (this.options.session.isStopped) throw new Error('The session of the journal has stopped');
    await this.journal.writeRecords(keys, record);
  }
}
