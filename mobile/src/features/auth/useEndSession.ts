import { useServices } from '../../services/AppServices';
import { endSession } from '../../store/sessionStore';
import { useSession } from '../../store/useSession';
import { clearPendingLink } from '../links/linkStore';
import { unregisterDevice } from '../notifications/pushRegistration';
import { clearDeviceServices } from './clearDeviceServices';

/** Returns the function that removes the user from this device, then runs `endAuthSession`. */
export function useEndSession(): (endAuthSession: () => Promise<void>) => Promise<void> {
  const { device, pushGateway } = useServices();
  const session = useSession();

  return endAuthSession =>
    endSession(session, async () => {
      // The gateway needs the user's credentials, so this comes first. Offline, it is not awaited.
      const unregistration = pushGateway && unregisterDevice(pushGateway);
      if (session.state.getState().isOnline) await unregistration;
      clearPendingLink();
      clearDeviceServices(device);
      await endAuthSession();
    });
}
