import { querySubtaskItems } from '@tidelane/domain/subtasks/subtaskQueries';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../store/useLiveQuery';
import { LoadingState } from '../shell/LoadingState';
import { Checklist, type ChecklistProps } from './Checklist';

/** A checklist that loads its own items, for a task with too many to load at once. */
export function LazyChecklist(props: Omit<ChecklistProps, 'items'>): ReactElement {
  const { documents, status } = useLiveQuery(querySubtaskItems(props.subtask));
  if (status === 'loading') return <LoadingState rowCount={1} />;
  return <Checklist {...props} items={documents} />;
}
