import type { NewDocument } from '../data/Transaction';
import type { TaskScope } from '../tasks/taskScope';
import { createInterval, type EntryFields } from './entryRules';

interface ManualEntryFields extends TaskScope, EntryFields {
  id: string;
  user_id: string;
}

export function createManualEntry(fields: ManualEntryFields): NewDocument<'time_entries'> {
  const interval = createInterval(Date.parse(fields.day), fields.duration_sec);
  return { ...fields, ...interval, source: 'manual', is_corrected: false };
}
