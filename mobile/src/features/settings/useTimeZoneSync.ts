import { noop } from 'es-toolkit';

export const useTimeZoneSync: () => void = noop;
