import { useCallback } from 'react';
import { useServices } from '../services/AppServices';
import type { HapticKind } from '../services/DeviceServices';

/** Returns a stable `playHaptic` function. */
export function useHaptics(): (kind: HapticKind) => void {
  const { device } = useServices();
  return useCallback(kind => device.playHaptic(kind), [device]);
}
