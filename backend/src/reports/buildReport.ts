import type { Account } from '@tidelane/domain/commands/context';
import { Refusal } from '@tidelane/domain/commands/Refusal';
import { decodeSnapshot } from '@tidelane/domain/data/codec';
import type { Query } from '@tidelane/domain/data/query';
import { hasPermission } from '@tidelane/domain/permissions';
import { queryProjects } from '@tidelane/domain/projects/projectQueries';
import { computeReport } from '@tidelane/domain/reports/computeReport';
import { REPORT_TASK_FIELDS, type ReportTask } from '@tidelane/domain/reports/reportFilter';
import type { Report, ReportRequest } from '@tidelane/domain/reports/reportProtocol';
import { queryCompletedTasks, queryOverdueTasks } from '@tidelane/domain/reports/reportQueries';
import { queryTimeTotals } from '@tidelane/domain/time/timeQueries';
import { buildQuery } from '../firestore/buildQuery';
import { fetchDocument, fetchDocuments } from '../firestore/fetchDocuments';

/** Reads monthly totals and never entries, so its cost does not depend on their number. */
export async function buildReport(request: ReportRequest, account: Account): Promise<Report> {
  const { workspace_id, today } = request;
  const member = await fetchDocument('members', { workspace_id, id: account.id });
  if (!hasPermission(member?.role, 'read')) {
    throw new Refusal('forbidden', 'You are not a member of this workspace');
  }

  const { from, starts_at } = request.previous_period;
  const bothPeriods = { ...request.period, from, starts_at };
  const [projects, totals, completedTasks, overdueTasks] = await Promise.all([
    fetchDocuments(queryProjects(workspace_id)),
    fetchDocuments(queryTimeTotals(workspace_id, bothPeriods)),
    fetchReportTasks(queryCompletedTasks(workspace_id, bothPeriods)),
    fetchReportTasks(queryOverdueTasks(workspace_id, today)),
  ]);
  return computeReport(request, { projects, totals, tasks: [...completedTasks, ...overdueTasks] });
}

async function fetchReportTasks(query: Query<'tasks'>): Promise<ReportTask[]> {
  const { docs } = await buildQuery(query)
    .select(...REPORT_TASK_FIELDS)
    .get();
  return docs.map(snapshot => decodeSnapshot<'tasks'>(snapshot));
}
