import { formatHours } from '@tidelane/domain/time/durations';
import { useCallback } from 'react';
import { useRegion } from '../../store/useRegion';

/** Returns the function that writes seconds as hours, such as "14.5", in the device's format. */
export function useHoursFormat(): (seconds: number) => string {
  const { decimalSeparator } = useRegion();
  return useCallback(seconds => formatHours(seconds, decimalSeparator), [decimalSeparator]);
}
