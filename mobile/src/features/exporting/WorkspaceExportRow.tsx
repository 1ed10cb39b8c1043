import { exportWorkspace } from '@tidelane/domain/exporting/exportWorkspace';
import { invariant } from 'es-toolkit';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { usePermission, useWorkspace } from '../../store/useWorkspace';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useExport } from './useExport';

/** Lets an admin share the whole workspace as a JSON file. */
export function WorkspaceExportRow(): ReactElement | null {
  const workspaceId = useWorkspace().id;
  const canExport = usePermission('manage_workspace');
  const { startExport, isExporting } = useExport((context, { workspaces }) => {
    const workspace = workspaces.get(workspaceId);
    invariant(workspace, `Workspace ${workspaceId} is not in the local copy`);
    return exportWorkspace(workspace, context);
  });
  if (!canExport) return null;
  return (
    <ListRow
      title="Export workspace"
      subtitle={isExporting ? 'Preparing the file…' : 'All its data as a JSON file'}
      leading={<IconTile icon={Download} />}
      hasChevron={false}
      disabled={isExporting}
      onPress={startExport}
    />
  );
}
