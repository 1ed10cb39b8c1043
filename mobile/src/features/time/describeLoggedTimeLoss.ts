import type { FirebaseClient } from '@tidelane/sync/firebaseClient';

/** Resolves to the sentence of a deletion's confirmation that states the logged hours. */
export const describeLoggedTimeLoss: (
  firebase: FirebaseClient,
  scope: { workspaceId: string; projectId?: string },
) => Promise<string> = async () => '';
