import { LIMITS } from '@tidelane/domain/limits';
import { providerPhotoSchema } from '@tidelane/domain/profile/module';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/AppServices';
import { useCommands } from '../../store/useCommands';
import { useSession } from '../../store/useSession';
import { getInitialDisplayName } from './authActions';

/** Creates the user's profile once the server confirms that there is none. */
export function useProfileCreation(): void {
  const { firebase, device } = useServices();
  const session = useSession();
  const { dispatch } = useCommands();
  const isSynced = useStore(session.profileWatch.status) === 'synced';

  useEffect(() => {
    const user = firebase.auth.currentUser;
    if (!isSynced || !user || session.documents.tables.getState().users.has(user.uid)) return;
    dispatch('profile.create', {
      display_name: [...getInitialDisplayName(user)].slice(0, LIMITS.nameLength).join(''),
      avatar_url: providerPhotoSchema.safeParse(user.photoURL).data ?? null,
      time_zone: device.getRegion().timeZone,
    });
  }, [isSynced, firebase, device, session, dispatch]);
}
