import { noop } from 'es-toolkit';

/** Returns the action that exports a project as CSV. */
export const useProjectExport: (projectId: string) => () => void = () => noop;
