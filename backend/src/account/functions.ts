import type { AccountStatus } from '@tidelane/domain/account/accountStatus';
import { userIdSchema } from '@tidelane/domain/schemas';
import { onDocumentDeleted, onDocumentUpdated } from 'firebase-functions/firestore';
import { runWith } from 'firebase-functions/v1';
import { z } from 'zod';
import { defineCallable, definePublicCallable } from '../defineCallable';
import { copyProfileToMemberships } from './copyProfileToMemberships';
import { deleteAuthUser, requestAccountDeletion, startAccountDeletion } from './deleteAccount';
import { isAccountDeleted } from './isAccountDeleted';

const PROFILE_TRIGGER_OPTIONS = { document: 'users/{userId}', retry: true } as const;

export const propagateProfile = onDocumentUpdated(
  PROFILE_TRIGGER_OPTIONS,
  async ({ data, params }) => {
    const hasChanged = (field: string): boolean =>
      data?.before.get(field) !== data?.after.get(field);
    if (hasChanged('display_name') || hasChanged('avatar_url')) {
      await copyProfileToMemberships(params.userId);
    }
  },
);

export const deleteAccount = defineCallable(z.strictObject({}), (_input, account, authTime) =>
  requestAccountDeletion(account, authTime),
);

/** Public, because a device asks after the account's session has ended. */
export const getAccountStatus = definePublicCallable(
  z.strictObject({ user_id: userIdSchema }),
  async ({ user_id }): Promise<AccountStatus> => ({ is_deleted: await isAccountDeleted(user_id) }),
);

/** Covers an app that was interrupted between `deleteAccount` and its own `deleteUser` call. */
export const finishAccountDeletion = onDocumentDeleted(PROFILE_TRIGGER_OPTIONS, event =>
  deleteAuthUser(event.params.userId),
);

/** Covers a `deleteUser` call without `deleteAccount`. */
export const cleanUpDeletedUser = runWith({ failurePolicy: true })
  .auth.user()
  .onDelete(({ uid, email = '', emailVerified }) =>
    startAccountDeletion({ id: uid, email: email.toLowerCase(), isEmailVerified: emailVerified }),
  );
