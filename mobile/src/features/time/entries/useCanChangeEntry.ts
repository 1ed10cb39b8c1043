import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { getEntryPermission } from '@tidelane/domain/time/entryRules';
import { useUserId } from '../../../store/useSession';
import { usePermission } from '../../../store/useWorkspace';

export function useCanChangeEntry(entry: TimeEntry): boolean {
  return usePermission(getEntryPermission(entry, useUserId()), entry.project_id);
}
