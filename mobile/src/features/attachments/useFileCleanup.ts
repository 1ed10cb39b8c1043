import { noop } from 'es-toolkit';

export const useFileCleanup: () => void = noop;
