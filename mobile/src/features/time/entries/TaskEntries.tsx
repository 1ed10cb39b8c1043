import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { getEntryReference } from '@tidelane/domain/time/requireEntry';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactElement } from 'react';
import { useCommands } from '../../../store/useCommands';
import { useDayFormat } from '../../../store/useDayFormat';
import { useUserId } from '../../../store/useSession';
import { useUserLookup } from '../../../store/useUserLookup';
import { usePermission } from '../../../store/useWorkspace';
import { Avatar } from '../../../ui/Avatar';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { EditEntrySheet } from './EditEntrySheet';
import { EntryRow } from './EntryRow';
import { RowGroup } from './RowGroup';

const PAGE_SIZE = 20;

interface TaskEntriesProps {
  entries: TimeEntry[];
}

/** The entries of one task, a page at a time. An admin can stop another member's timer here. */
export function TaskEntries({ entries }: TaskEntriesProps): ReactElement {
  const userId = useUserId();
  const getUser = useUserLookup();
  const { dispatch } = useCommands();
  const { formatRelativeDay } = useDayFormat();
  const canModerate = usePermission('moderate');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [editedEntry, setEditedEntry] = useState<TimeEntry | null>(null);

  function renderEntry(entry: TimeEntry): ReactElement {
    const user = getUser(entry.user_id);
    const canStop = canModerate && entry.ended_at === null && entry.user_id !== userId;
    return (
      <EntryRow
        key={entry.id}
        entry={entry}
        title={user.name}
        subtitle={formatRelativeDay(entry.day)}
        leading={<Avatar {...user} size={32} />}
        actions={
          canStop && (
            <IconButton
              icon={Square}
              label={`Stop the timer of ${user.name}`}
              color="brand"
              size="md"
              onPress={() => dispatch('timer.stop', getEntryReference(entry))}
            />
          )
        }
        onEdit={setEditedEntry}
      />
    );
  }

  return (
    <>
      {entries.length > 0 && (
        <RowGroup title="Entries" detail={String(entries.length)}>
          {entries.slice(0, visibleCount).map(renderEntry)}
        </RowGroup>
      )}
      {entries.length > visibleCount && (
        <Button
          label="Show older entries"
          variant="ghost"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {editedEntry && <EditEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </>
  );
}
