import { fetchDocument } from '@tidelane/sync/remote/fetchDocument';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useServices } from '../../services/AppServices';
import { useIsConnected } from '../../store/useIsConnected';
import { useOnForeground } from '../../store/useOnForeground';
import { useUserId } from '../../store/useSession';
import { useStableCallback } from '../../ui/useStableCallback';
import { useSettingsWriter } from './useSettingsWriter';

/**
 * Stores the device's time zone in the profile on connecting and on returning to the foreground.
 * It ignores profile changes, or two devices in different zones would overwrite each other forever.
 */
export function useTimeZoneSync(): void {
  const { firebase, device } = useServices();
  const userId = useUserId();
  const isConnected = useIsConnected();
  const { updateProfile } = useSettingsWriter();

  const syncTimeZone = useStableCallback(() => {
    // A read that fails for lack of a connection is repeated on connecting.
    fetchDocument(firebase.firestore, 'users', { id: userId }).then(profile => {
      const { timeZone } = device.getRegion();
      if (profile && profile.time_zone !== timeZone) updateProfile({ time_zone: timeZone });
    }, noop);
  });

  useOnForeground(syncTimeZone);
  useEffect(() => {
    if (isConnected) syncTimeZone();
  }, [isConnected, syncTimeZone]);
}
