import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { DELETE_ACCOUNT_CALLABLE } from '@tidelane/domain/account/deletionPlan';
import type { RemovedFiles } from '@tidelane/domain/attachments/removedFiles';
import { callFunction } from '@tidelane/sync/remote/callFunction';
import { noop, withTimeout } from 'es-toolkit';
import {
  deleteUser,
  reauthenticateWithCredential,
  signOut,
  type AuthCredential,
} from 'firebase/auth';
import { useServices } from '../../services/AppServices';
import { showToast } from '../../ui/showToast';
import { removeFiles } from '../attachments/removeFiles';
import { useEndSession } from '../auth/useEndSession';

const FILE_REMOVAL_TIMEOUT_MS = 15_000;

type GetCredential = () => AuthCredential | Promise<AuthCredential>;

/** Returns the mutation that signs the user in again, then deletes the account. */
export function useDeleteAccount(): UseMutationResult<void, Error, GetCredential> {
  const { firebase, fileStore } = useServices();
  const endSession = useEndSession();

  async function removeStoredFiles({ removed_storage_keys: keys }: RemovedFiles): Promise<void> {
    if (!fileStore) return;
    await withTimeout(() => removeFiles(fileStore, keys), FILE_REMOVAL_TIMEOUT_MS).catch(noop);
  }

  async function deleteAccount(getCredential: GetCredential): Promise<void> {
    const user = firebase.auth.currentUser;
    if (!user) throw new Error('deleteAccount requires a signed-in user');
    await reauthenticateWithCredential(user, await getCredential());
    const files = await callFunction<RemovedFiles>(firebase.functions, DELETE_ACCOUNT_CALLABLE, {});

    await endSession(async () => {
      await removeStoredFiles(files);
      // The server deletes the Auth user too, so a failure here only leaves the sign-out to do.
      await deleteUser(user).catch(() => signOut(firebase.auth));
    });
    showToast({ message: 'Your account was deleted' });
  }

  return useMutation({ mutationFn: deleteAccount });
}
