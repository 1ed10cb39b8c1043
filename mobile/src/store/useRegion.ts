import { memoize } from 'es-toolkit';
import { useServices } from '../services/AppServices';
import type { DeviceServices, Region } from '../services/DeviceServices';

const getRegionAtLaunch = memoize((device: DeviceServices) => device.getRegion());

/** Returns the formats of the device's region. For the current time zone, call `getRegion`. */
export function useRegion(): Region {
  return getRegionAtLaunch(useServices().device);
}
