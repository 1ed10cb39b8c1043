import {
  getUserPrefix,
  listKeys,
  removeKeys,
  writeKeys,
  type KeyValueStorage,
} from '@tidelane/sync/storage/KeyValueStorage';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

const JOURNAL_FORMAT_VERSION = 1;

const fileRecordSchema = z.discriminatedUnion('status', [
  // No attachment names the file, and no command will create one.
  z.object({ status: z.literal('unattached') }),
  // An `attachment.create` command, whose id is that of the attachment, may have been issued.
  z.object({
    status: z.literal('submitted'),
    attachment: z.object({ workspace_id: z.string(), project_id: z.string(), id: z.string() }),
    submitted_at: z.number(),
  }),
]);

export type FileRecord = z.infer<typeof fileRecordSchema>;

export type SubmittedRecord = Extract<FileRecord, { status: 'submitted' }>;

/** Saves on the device, by storage key, which of a user's files may have no attachment. */
export class FileJournal {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `${getUserPrefix(userId)}files/v${JOURNAL_FORMAT_VERSION}/`;
  }

  async listKeys(): Promise<string[]> {
    return (await listKeys(this.storage, this.prefix)).map(key => key.slice(this.prefix.length));
  }

  /** Resolves to null when the record is missing or damaged. */
  async readRecord(key: string): Promise<FileRecord | null> {
    const [json] = Object.values(await this.storage.getMany([this.prefix + key]));
    return attempt(() => fileRecordSchema.parse(JSON.parse(json ?? '')))[1];
  }

  writeRecords(keys: string[], record: FileRecord): Promise<void> {
    const entries = keys.map(key => [this.prefix + key, JSON.stringify(record)]);
    return writeKeys(this.storage, Object.fromEntries(entries));
  }

  removeRecords(keys: string[]): Promise<void> {
    return removeKeys(
      this.storage,
      keys.map(key => this.prefix + key),
    );
  }
}
