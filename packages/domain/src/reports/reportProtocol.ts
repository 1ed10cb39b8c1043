import { z } from 'zod';
import { countDaysBetween, type DayRange } from '../days';
import type { Day } from '../model/base';
import type { LoggedTime } from '../model/timeEntry';
import { daySchema, idSchema } from '../schemas';
import type { TimeGroup } from '../time/loggedTime';
import { createLocalPeriod, getPreviousRange, periodSchema } from './periods';
import { reportFilterSchema, type ReportFilter } from './reportFilter';

export const REPORT_CALLABLE = 'getReport';

export const reportRequestSchema = z
  .strictObject({
    workspace_id: idSchema,
    period: periodSchema,
    previous_period: periodSchema,
    /** In the reader's time zone. It decides which tasks are overdue. */
    today: daySchema,
    filter: reportFilterSchema,
  })
  .refine(({ period, previous_period }) => countDaysBetween(previous_period.to, period.from) === 1);

export type ReportRequest = z.infer<typeof reportRequestSchema>;

/** What the reader chose to see. */
export interface ReportSelection {
  range: DayRange;
  filter: ReportFilter;
}

export interface Report {
  time: LoggedTime;
  previous_time: LoggedTime;
  /** Every day of the period, in order. */
  time_by_day: TimeGroup[];
  time_by_member: TimeGroup[];
  time_by_project: TimeGroup[];
  time_by_client: TimeGroup[];
  /** Counts a task once, however many members it credits. */
  completed_count: number;
  previous_completed_count: number;
  completed_by_member: { user_id: string; count: number }[];
  overdue_count: number;
}

export function createReportRequest(
  workspaceId: string,
  { range, filter }: ReportSelection,
  today: Day,
): ReportRequest {
  return {
    workspace_id: workspaceId,
    period: createLocalPeriod(range),
    previous_period: createLocalPeriod(getPreviousRange(range)),
    today,
    filter,
  };
}

export function narrowSelection(
  selection: ReportSelection,
  filter: Partial<ReportFilter>,
): ReportSelection {
  return { range: selection.range, filter: { ...selection.filter, ...filter } };
}
