import type { Command } from '@tidelane/domain/commands/protocol';
import { getWriteName, type Write } from '@tidelane/domain/data/write';
import type { RefusalCode } from '@tidelane/domain/model/receipt';

/**
 * Why a command is no longer being sent. `failed` and `expired` commands can be retried; a
 * `RefusalCode` is final.
 */
export interface OutboxError {
  code: RefusalCode | 'failed' | 'expired';
  /** Shown to the user. */
  message: string;
}

export interface OutboxEntry {
  /** Orders the entries of one user. */
  sequence: number;
  command: Command;
  /** The effect that the phone predicted. It is shown on top of confirmed data while pending. */
  writes: Write[];
  /** Null while the command is pending. */
  error: OutboxError | null;
}

export function isPending(entry: OutboxEntry): boolean {
  return entry.error === null;
}

export function isRetryable(entry: OutboxEntry): boolean {
  return entry.error?.code === 'failed' || entry.error?.code === 'expired';
}

/** Returns `root` and the later `entries` that write what it wrote or name what it created. */
export function listWithDependents(root: OutboxEntry, entries: OutboxEntry[]): OutboxEntry[] {
  const writeNames = new Set<string>();
  const createdIds: string[] = [];
  return entries.filter(entry => {
    const payloadJson = JSON.stringify(entry.command.payload);
    const isIncluded =
      entry.sequence === root.sequence ||
      entry.writes.some(write => writeNames.has(getWriteName(write))) ||
      createdIds.some(id => payloadJson.includes(id));
    if (!isIncluded) return false;
    for (const write of entry.writes) {
      writeNames.add(getWriteName(write));
      if (write.kind === 'create') createdIds.push(write.key.id);
    }
    return true;
  });
}
