import { keyBy, partition, sortBy } from 'es-toolkit';
import { formatDay } from '../formatDay';
import type { Column } from '../model/column';
import type { Project } from '../model/project';
import type { Task } from '../model/task';
import type { TimeTotal } from '../model/timeEntry';
import { isUnderWay } from '../team/load';
import { formatHours } from '../time/durations';
import { groupTimes, listDailyTimes, sumTimes } from '../time/loggedTime';
import { formatReportRange, type Period } from './periods';
import { EMPTY_REPORT_FILTER, ReportScope } from './reportFilter';

const MAX_TASKS_PER_SECTION = 20;

/** The lists may hold the whole workspace. The summary takes only the client's part. */
interface ClientSummaryInput {
  clientName: string;
  period: Period;
  projects: readonly Project[];
  columnsByProject: Record<string, Column[]>;
  tasks: readonly Task[];
  totals: readonly TimeTotal[];
  region: { locale: string; decimalSeparator: string };
}

/** Returns a status update for one client as plain text. */
export function formatClientSummary(input: ClientSummaryInput): string {
  const { clientName, period, projects, columnsByProject, tasks, region } = input;
  const scope = new ReportScope(projects, { ...EMPTY_REPORT_FILTER, client_name: clientName });
  const doneTasks = tasks.filter(task => scope.includesCompleted(task, period));
  const openTasks = sortBy(
    tasks.filter(task => scope.includesOpen(task)),
    [task => task.due_date === null, 'due_date', 'position'],
  );
  const [underWayTasks, upcomingTasks] = partition(openTasks, task =>
    isUnderWay(task, columnsByProject[task.project_id] ?? []),
  );

  return [
    `${clientName}: status for ${formatReportRange(period, region.locale)}`,
    formatTaskSection('Done', doneTasks, region.locale),
    formatTaskSection('Under way', underWayTasks, region.locale),
    formatTaskSection('Coming up', upcomingTasks, region.locale),
    formatHoursSection(input, scope),
  ].join('\n\n');
}

function formatTaskSection(title: string, tasks: Task[], locale: string): string {
  if (tasks.length === 0) return `${title}: nothing`;
  const lines = tasks.slice(0, MAX_TASKS_PER_SECTION).map(task => formatTaskLine(task, locale));
  if (tasks.length > lines.length) lines.push(`• and ${tasks.length - lines.length} more`);
  return [`${title} (${tasks.length})`, ...lines].join('\n');
}

function formatTaskLine({ title, due_date, completed_at }: Task, locale: string): string {
  if (due_date === null || completed_at !== null) return `• ${title}`;
  return `• ${title} (due ${formatDay(due_date, 'dayMonth', locale)})`;
}

function formatHoursSection(
  { projects, totals, period, region }: ClientSummaryInput,
  scope: ReportScope,
): string {
  const formatSeconds = (seconds: number): string => formatHours(seconds, region.decimalSeparator);
  const projectsById = keyBy(projects, project => project.id);
  const times = listDailyTimes(totals, period).filter(time => scope.includesTime(time));
  const { total_sec, billable_sec } = sumTimes(times);
  const projectLines = groupTimes(times, time => time.project_id).map(
    group => `• ${projectsById[group.key]?.name}: ${formatSeconds(group.total_sec)}`,
  );
  return [
    `Hours: ${formatSeconds(total_sec)} (${formatSeconds(billable_sec)} billable)`,
    ...projectLines,
  ].join('\n');
}
