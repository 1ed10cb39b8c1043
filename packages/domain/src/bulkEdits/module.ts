import type { FeatureModule } from '../commands/definitions';
import { bulkArchiveCommand } from './bulkArchive';
import { bulkMoveCommand, undoBulkMoveCommand } from './bulkMove';
import { bulkReorderCommand } from './bulkReorder';
import { bulkUpdateCommand } from './bulkUpdate';

export const bulkEditsModule = {
  commands: {
    'task.bulk_update': bulkUpdateCommand,
    'task.bulk_move': bulkMoveCommand,
    'task.undo_bulk_move': undoBulkMoveCommand,
    'task.bulk_reorder': bulkReorderCommand,
    'task.bulk_archive': bulkArchiveCommand,
  },
} satisfies FeatureModule;
