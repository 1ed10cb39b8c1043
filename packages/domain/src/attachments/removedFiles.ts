import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import type { Query } from '../data/query';

/** The result of a command that deletes attachments. Only the app can remove their files. */
export const removedFilesSchema = z.object({ removed_storage_keys: z.array(z.string()) });

export type RemovedFiles = z.infer<typeof removedFilesSchema>;

export function listRemovedFiles(context: WriteContext, query: Query<'attachments'>): RemovedFiles {
  const attachments = context.transaction.query(query);
  return { removed_storage_keys: attachments.map(attachment => attachment.storage_key) };
}
