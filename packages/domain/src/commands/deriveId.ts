import { v5 as createNameUuid } from 'uuid';

const RANDOM_ID_PATTERN = /^[0-9a-f-]{14}4[0-9a-f-]{21}$/;

/** Returns the same UUID for the same `baseId` (a UUID) and `name`, on the phone and the server. */
export function deriveId(baseId: string, name: string): string {
  return createNameUuid(name, baseId);
}

/**
 * Whether the UUID `id` has version 4, which `deriveId` never returns, and is in lower case, since
 * two spellings of one UUID derive the same ids.
 */
export function isRandomId(id: string): boolean {
  return RANDOM_ID_PATTERN.test(id);
}
