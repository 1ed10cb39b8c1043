import { without } from 'es-toolkit';
import { encodeFields } from '../data/codec';
import { queryByWorkspace } from '../data/scopeQueries';
import { WORKSPACE_COLLECTIONS } from '../model/collections';
import type { Workspace } from '../model/workspace';
import { formatExportName, type ExportContext, type ExportFile } from './ExportFile';

const FORMAT_VERSION = 1;

/** `time_totals` is derived from `time_entries`. */
const EXPORTED_COLLECTIONS = without(WORKSPACE_COLLECTIONS, 'time_totals');

/** Returns a JSON file with an array for each collection. Instants are ISO 8601 strings. */
export async function exportWorkspace(
  workspace: Workspace,
  { fetchAll, now }: ExportContext,
): Promise<ExportFile> {
  const entries = await Promise.all(
    EXPORTED_COLLECTIONS.map(async collection => {
      const documents = await fetchAll(queryByWorkspace(collection, workspace.id));
      const liveDocuments = documents.filter(
        document => !('deleted' in document && document.deleted),
      );
      return [collection, liveDocuments.map(encodeFields)] as const;
    }),
  );
  const content = JSON.stringify({
    format_version: FORMAT_VERSION,
    exported_at: new Date(now),
    workspace: encodeFields(workspace),
    ...Object.fromEntries(entries),
  });
  return { name: formatExportName(workspace.name, now, 'json'), mime: 'application/json', content };
}
