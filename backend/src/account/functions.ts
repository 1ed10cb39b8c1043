import { onDocumentDeleted, onDocumentUpdated } from 'firebase-functions/firestore';
import { runWith } from 'firebase-functions/v1';
import { z } from 'zod';
import { defineCallable } from '../defineCallable';
import { copyProfileToMemberships } from './copyProfileToMemberships';
import { deleteAuthUser, requestAccountDeletion, startAccountDeletion } from './deleteAccount';

const PROFILE_TRIGGER_OPTIONS = { document: 'users/{userId}', retry: true } as const;

export const propagateProfile = onDocumentUpdated(PROFILE_TRIGGER_OPTIONS, event =>
  copyProfileToMemberships(event.params.userId),
);

export const deleteAccount = defineCallable(z.strictObject({}), (_input, account, authTime) =>
  requestAccountDeletion(account, authTime),
);

/** Covers an app that was interrupted between `deleteAccount` and its own `deleteUser` call. */
export const finishAccountDeletion = onDocumentDeleted(PROFILE_TRIGGER_OPTIONS, event =>
  deleteAuthUser(event.params.userId),
);

/** Covers a `deleteUser` call without `deleteAccount`. */
export const cleanUpDeletedUser = runWith({ failurePolicy: true })
  .auth.user()
  .onDelete(({ uid, email = '' }) => startAccountDeletion(uid, email.toLowerCase()));
