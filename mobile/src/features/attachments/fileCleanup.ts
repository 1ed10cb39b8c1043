import { removedFilesSchema } from '@tidelane/domain/attachments/removedFiles';
import type { Command, CommandOutcome } from '@tidelane/domain/commands/protocol';
import type { CommandPayload } from '@tidelane/domain/commands/registry';
import { getRetryDelay } from '@tidelane/sync/backoff';
import type { Session } from '@tidelane/sync/Session';
import { chunk, retry } from 'es-toolkit';
import type { FileStore } from '../../services/FileStore';

const CONCURRENT_REMOVAL_COUNT = 10;
const RETRY_OPTIONS = {
  retries: 5,
  delay: (attemptIndex: number) => getRetryDelay(attemptIndex + 1),
};

/** Removes the files under `keys`. It never rejects: a file that keeps failing stays in the store. */
export async function removeFiles(fileStore: FileStore, keys: string[]): Promise<void> {
  for (const batch of chunk(keys, CONCURRENT_REMOVAL_COUNT)) {
    await Promise.allSettled(batch.map(key => retry(() => fileStore.remove(key), RETRY_OPTIONS)));
  }
}

function listOrphanedKeys(command: Command, outcome: CommandOutcome): string[] {
  if (outcome.status === 'applied') {
    return removedFilesSchema.safeParse(outcome.result).data?.removed_storage_keys ?? [];
  }
  if (outcome.status === 'refused' && command.type === 'attachment.create') {
    return [(command.payload as CommandPayload<'attachment.create'>).storage_key];
  }
  return [];
}

/** Removes the files of deleted and of refused attachments. Returns the function that unsubscribes. */
export function subscribeToFileCleanup(session: Session, fileStore: FileStore): () => void {
  return session.commands.subscribeToOutcomes(
    (command, outcome) => void removeFiles(fileStore, listOrphanedKeys(command, outcome)),
  );
}
