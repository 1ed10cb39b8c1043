import { round } from 'es-toolkit';
import moment from 'moment';
import { formatCsv, type CsvCell } from '../csv';
import type { Instant } from '../model/base';
import type { Project } from '../model/project';
import type { TimeEntry } from '../model/timeEntry';
import { HOUR_SEC } from '../time/durations';
import { sortEntriesLatestFirst } from '../time/loggedTime';

const HOURS_PRECISION = 4;

const HEADER = [
  'Date',
  'Member',
  'Client',
  'Project',
  'Task',
  'Note',
  'Billable',
  'Hours',
  'Seconds',
  'Started (UTC)',
  'Ended (UTC)',
  'Needs review',
];

interface EntryLookups {
  getUserName(userId: string): string;
  getProject(projectId: string): Project | undefined;
  getTaskTitle(taskId: string): string;
}

/** Returns a row per entry, the earliest first. */
export function formatEntriesCsv(entries: readonly TimeEntry[], lookups: EntryLookups): string {
  const sortedEntries = sortEntriesLatestFirst(entries).reverse();
  return formatCsv(
    HEADER,
    sortedEntries.map(entry => createRow(entry, lookups)),
  );
}

function createRow(entry: TimeEntry, lookups: EntryLookups): CsvCell[] {
  const project = lookups.getProject(entry.project_id);
  const hasTimeOfDay = entry.source === 'timer';
  return [
    entry.day,
    lookups.getUserName(entry.user_id),
    project?.client_name ?? null,
    project?.name ?? null,
    lookups.getTaskTitle(entry.task_id),
    entry.note,
    entry.billable ? 'Yes' : 'No',
    round(entry.duration_sec / HOUR_SEC, HOURS_PRECISION),
    entry.duration_sec,
    hasTimeOfDay ? formatInstant(entry.started_at) : null,
    hasTimeOfDay ? formatInstant(entry.ended_at) : null,
    entry.needs_review ? 'Yes' : 'No',
  ];
}

function formatInstant(instant: Instant | null): CsvCell {
  return instant === null ? null : moment.utc(instant).format('YYYY-MM-DD HH:mm:ss');
}
