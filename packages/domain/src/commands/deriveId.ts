import { v5 as createNameUuid } from 'uuid';

/** Returns the same UUID for the same `baseId` (a UUID) and `name`, on the phone and the server. */
export function deriveId(baseId: string, name: string): string {
  return createNameUuid(name, baseId);
}
