import { noop } from 'es-toolkit';
import type { DeviceServices } from '../../services/DeviceServices';

/** Removes the last user's displayed notifications, cached files and Google session. */
export function clearDeviceServices(device: DeviceServices): void {
  device.notifications.clearMessages().catch(noop);
  device.sharing.clearCachedFiles().catch(noop);
  device.googleSignIn.signOut().catch(noop);
}
