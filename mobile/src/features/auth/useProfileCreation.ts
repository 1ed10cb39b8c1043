import { LIMITS } from '@tidelane/domain/limits';
import { providerPhotoSchema } from '@tidelane/domain/profile/module';
import { useEffect } from 'react';
import { useServices } from '../../services/AppServices';
import { useCommands } from '../../store/useCommands';
import { useSession } from '../../store/useSession';
import { getInitialDisplayName } from './authActions';

/** Queues the creation of the profile when the device has none. The server keeps an existing one. */
export function useProfileCreation(): void {
  const { firebase, device } = useServices();
  const session = useSession();
  const { dispatch } = useCommands();

  useEffect(() => {
    const user = firebase.auth.currentUser;
    if (!user || session.documents.tables.getState().users.has(user.uid)) return;
    dispatch('profile.create', {
      display_name: getInitialDisplayName(user).slice(0, LIMITS.nameLength),
      avatar_url: providerPhotoSchema.safeParse(user.photoURL).data ?? null,
      time_zone: device.getRegion().timeZone,
    });
  }, [firebase, device, session, dispatch]);
}
