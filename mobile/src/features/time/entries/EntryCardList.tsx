import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useDayFormat } from '../../../store/useDayFormat';
import { useDocuments } from '../../../store/useDocuments';
import { useSession } from '../../../store/useSession';
import { useUserLookup } from '../../../store/useUserLookup';
import { Avatar } from '../../../ui/Avatar';
import { Card } from '../../../ui/Card';
import { CardList } from '../../../ui/CardList';
import { useTaskTitles } from '../useTaskTitles';
import { EditEntrySheet } from './EditEntrySheet';
import { EntryRow } from './EntryRow';

interface EntryCardListProps {
  entries: readonly TimeEntry[];
  header?: ReactElement;
  footer?: ReactElement;
  /** Rendered at the bottom of each card. */
  renderActions?(entry: TimeEntry, editEntry: () => void): ReactNode;
  onEndReached?(): void;
}

/** A screen's list of entries of several members and projects. A tap edits an entry. */
export function EntryCardList({
  entries,
  renderActions,
  ...listProps
}: EntryCardListProps): ReactElement {
  const { documents } = useSession();
  const getUser = useUserLookup();
  const getTaskTitle = useTaskTitles(entries);
  const { formatRelativeDay } = useDayFormat();
  const projectsById = useDocuments(tables => tables.projects);
  const [editedEntry, setEditedEntry] = useState<TimeEntry | null>(null);

  function editEntry(entry: TimeEntry): void {
    documents.mergeDocuments('time_entries', [entry]);
    setEditedEntry(entry);
  }

  function renderEntry(entry: TimeEntry): ReactElement {
    const user = getUser(entry.user_id);
    const details = [
      formatRelativeDay(entry.day),
      user.name,
      projectsById.get(entry.project_id)?.name,
    ];
    return (
      <Card padding="rows">
        <EntryRow
          entry={entry}
          title={getTaskTitle(entry.task_id)}
          subtitle={details.join(' · ')}
          leading={<Avatar {...user} size={32} />}
          onEdit={editEntry}
        />
        {renderActions?.(entry, () => editEntry(entry))}
      </Card>
    );
  }

  return (
    <>
      <CardList
        {...listProps}
        items={entries}
        getKey={entry => entry.id}
        renderCard={renderEntry}
      />
      {editedEntry && <EditEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </>
  );
}
