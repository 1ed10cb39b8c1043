import { fetchDeletionPlan, getBlockedMessage } from '@tidelane/domain/account/deletionPlan';
import { purgeAccountJob } from '@tidelane/domain/account/purgeAccount';
import type { RemovedFiles } from '@tidelane/domain/attachments/removedFiles';
import type { Account } from '@tidelane/domain/commands/context';
import { enqueueJob } from '@tidelane/domain/commands/jobs';
import { NO_WORKSPACE_ID } from '@tidelane/domain/commands/protocol';
import { Refusal } from '@tidelane/domain/commands/Refusal';
import { queryByWorkspace } from '@tidelane/domain/data/scopeQueries';
import type { Instant } from '@tidelane/domain/model/base';
import { FirebaseAuthError } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { auth } from '../firestore/database';
import { fetchDocuments } from '../firestore/fetchDocuments';
import { runDomainTransaction } from '../firestore/runDomainTransaction';

const MAX_AUTH_AGE_MS = 5 * 60 * 1000;

/** Deletes the account of a caller who signed in at `authTime`, or throws a `Refusal`. */
export async function requestAccountDeletion(
  account: Account,
  authTime: Instant,
): Promise<RemovedFiles> {
  if (Date.now() - authTime > MAX_AUTH_AGE_MS) {
    throw new Refusal('forbidden', 'Sign in again to delete your account');
  }
  const plan = await fetchDeletionPlan(account.id, fetchDocuments);
  if (plan.block.length > 0) throw new Refusal('invalid', getBlockedMessage(plan));

  const attachments = await Promise.all(
    plan.delete.map(({ workspace_id }) =>
      fetchDocuments(queryByWorkspace('attachments', workspace_id)),
    ),
  );
  await startAccountDeletion(account);
  return { removed_storage_keys: attachments.flat().map(attachment => attachment.storage_key) };
}

/** Deletes the profile and commits the job that removes the rest. A repeated call is safe. */
export function startAccountDeletion({
  id: userId,
  email,
  isEmailVerified,
}: Account): Promise<void> {
  const operationId = randomUUID();
  return runDomainTransaction((transaction, now) => {
    const user = transaction.get('users', { id: userId });
    if (user) transaction.delete('users', user);
    const context = {
      transaction,
      now,
      operationId,
      workspaceId: NO_WORKSPACE_ID,
      actorId: userId,
    };
    enqueueJob(context, purgeAccountJob, { email: isEmailVerified ? email : null });
  });
}

/** Resolves also when the user is deleted already. */
export async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}
