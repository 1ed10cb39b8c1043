import {
  ACCOUNT_STATUS_CALLABLE,
  type AccountStatus,
} from '@tidelane/domain/account/accountStatus';
import { getRetryDelay } from '@tidelane/sync/backoff';
import { callFunction } from '@tidelane/sync/remote/callFunction';
import { listUserIds } from '@tidelane/sync/storage/KeyValueStorage';
import { noop, retry } from 'es-toolkit';
import { useEffect } from 'react';
import { useServices, type AppServices } from '../../services/AppServices';
import { deviceStorage } from '../../store/deviceStorage';
import { eraseEndedSession, useSessionStore } from '../../store/sessionStore';
import { showToast } from '../../ui/showToast';
import { clearDeviceServices } from './clearDeviceServices';

async function eraseDeletedAccounts({ firebase, device }: AppServices): Promise<void> {
  for (const userId of await listUserIds(deviceStorage)) {
    if (userId === firebase.auth.currentUser?.uid) continue;
    const status = await callFunction<AccountStatus>(firebase.functions, ACCOUNT_STATUS_CALLABLE, {
      user_id: userId,
    });
    if (!status.is_deleted) continue;
    await eraseEndedSession(userId);
    if (!firebase.auth.currentUser) {
      clearDeviceServices(device);
      showToast({ message: 'Your account was deleted' });
    }
  }
}

/**
 * Erases what deleted accounts left on this device. Auth ends the session of a deleted account with
 * the same error as an expired one, whose outbox must stay, so this asks the server which it was.
 */
export function useDeletedAccountCleanup(): void {
  const services = useServices();
  const status = useSessionStore(state => state.status);
  useEffect(() => {
    if (status === 'starting') return;
    let isActive = true;
    retry(() => eraseDeletedAccounts(services), {
      delay: attemptIndex => getRetryDelay(attemptIndex + 1),
      shouldRetry: () => isActive,
    }).catch(noop);
    return () => {
      isActive = false;
    };
  }, [services, status]);
}
