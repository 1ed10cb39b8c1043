import { compact, uniqBy } from 'es-toolkit';
import type { Project } from '../model/project';

/** Lists the distinct clients of `projects` in alphabetical order. */
export function listClientNames(projects: readonly Project[]): string[] {
  const names = compact(projects.map(project => project.client_name));
  return uniqBy(names, name => name.toLowerCase()).sort((a, b) => a.localeCompare(b));
}

/** Returns the spelling of `typedName` that `projects` already use, or null for an empty name. */
export function matchClientName(projects: readonly Project[], typedName: string): string | null {
  if (typedName === '') return null;
  const existingName = listClientNames(projects).find(
    name => name.toLowerCase() === typedName.toLowerCase(),
  );
  return existingName ?? typedName;
}
