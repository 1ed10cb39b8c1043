import type { Write } from '@tidelane/domain/data/write';
import { z } from 'zod';

export const ownerWriteSchema = z.object({
  kind: z.enum(['set', 'update', 'delete']),
  collection: z.enum(['users', 'prefs', 'views', 'notifications']),
  key: z.object({ user_id: z.string().optional(), id: z.string() }),
  fields: z.record(z.string(), z.unknown()),
});

/** A change to a document that the rules let its owner write directly, without a command. */
export type OwnerWrite = z.infer<typeof ownerWriteSchema>;

/** Returns the effect of `write` on the local copy. */
export function predictOwnerWrite({ kind, ...write }: OwnerWrite): Write[] {
  if (kind !== 'set') return [{ ...write, kind }];
  // `create` leaves an existing document unchanged, so an `update` follows it.
  return [
    { ...write, kind: 'create', fields: { id: write.key.id, revision: 0 } },
    { ...write, kind: 'update' },
  ];
}
