import type { ReportSelection } from '@tidelane/domain/reports/reportProtocol';

/** Names one figure of a report. */
export interface ReportDetailParams {
  title: string;
  kind: 'entries' | 'billableEntries' | 'completedTasks' | 'overdueTasks';
  selection: ReportSelection;
}
