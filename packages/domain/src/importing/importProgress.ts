import type { ImportProgress } from '../model/importProgress';

interface ImportTarget {
  import_progress?: ImportProgress;
}

/** Returns a number from 0 to 1. It is 1 for a project that was not imported. */
export function getImportedFraction({ import_progress: progress }: ImportTarget): number {
  return progress ? progress.imported_count / progress.record_count : 1;
}

export function isImportUnfinished(project: ImportTarget): boolean {
  return getImportedFraction(project) < 1;
}
