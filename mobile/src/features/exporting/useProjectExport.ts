import { exportProject } from '@tidelane/domain/exporting/exportProject';
import { invariant } from 'es-toolkit';
import { useExport } from './useExport';

/** Returns the function that shares a project's tasks as a CSV file. */
export function useProjectExport(projectId: string): () => void {
  return useExport((context, { projects, members, labels, categories, getUserName }) => {
    const project = projects.get(projectId);
    invariant(project, `Project ${projectId} is not in the local copy`);
    return exportProject(project, { members, labels, categories, getUserName }, context);
  }).startExport;
}
