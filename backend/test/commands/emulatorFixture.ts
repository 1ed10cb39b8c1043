import { encodeFields } from '@tidelane/domain/data/codec';
import { WORKSPACE_COLLECTIONS } from '@tidelane/domain/model/collections';
import { randomUUID } from 'node:crypto';
import { getMemoryEmail } from '../../../dev/data/MemoryWorkspace';
import { database } from '../../../dev/data/server';
import { createTestAccount } from '../../../dev/data/testAccount';
import type { CommandFixture } from './CommandFixture';

const UPLOADED_COLLECTIONS = WORKSPACE_COLLECTIONS.concat('workspaces', 'invitations', 'state');

/** Creates an emulator account that can be the actor of a `CommandFixture`. */
export function createActor() {
  const id = randomUUID();
  return createTestAccount({ id, email: getMemoryEmail(id) });
}

/** Writes the documents of `fixture` to the emulator in one commit. */
export async function uploadFixture(fixture: CommandFixture) {
  const batch = database.batch();
  for (const collection of UPLOADED_COLLECTIONS) {
    fixture.workspace.database
      .get(collection)
      ?.forEach((document, path) => batch.set(database.doc(path), encodeFields(document)));
  }
  await batch.commit();
}
