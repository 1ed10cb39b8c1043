import type { Query } from '@tidelane/domain/data/query';
import type { Project } from '@tidelane/domain/model/project';
import type { TimeEntry } from '@tidelane/domain/model/timeEntry';
import { ReportScope } from '@tidelane/domain/reports/reportFilter';
import type { ReportSelection } from '@tidelane/domain/reports/reportProtocol';
import {
  queryProjectEntries,
  queryUserEntries,
  queryWorkspaceEntries,
} from '@tidelane/domain/time/timeQueries';
import { QueryPager } from '@tidelane/sync/remote/QueryPager';
import type { Firestore } from 'firebase/firestore';

export interface EntrySelection extends ReportSelection {
  /** Undefined selects both kinds. */
  billable?: boolean;
}

/** Reads the ended entries behind a report from the server, the latest day first. */
export class EntryPager {
  private readonly pager: QueryPager<'time_entries'>;
  private readonly scope: ReportScope;
  /** Entries read but not yet returned. They survive a failed read, so a retry skips none. */
  private readonly matches: TimeEntry[] = [];

  constructor(
    firestore: Firestore,
    workspaceId: string,
    projects: Project[],
    private readonly selection: EntrySelection,
  ) {
    this.pager = new QueryPager(firestore, getNarrowestQuery(workspaceId, selection));
    this.scope = new ReportScope(projects, selection.filter);
  }

  get hasNextPage(): boolean {
    return this.pager.hasNextPage;
  }

  /** Reads pages until `minCount` entries have matched or none remain. */
  async fetchEntries(minCount: number, pageSize?: number): Promise<TimeEntry[]> {
    while (this.pager.hasNextPage && this.matches.length < minCount) {
      const page = await this.pager.fetchNextPage(pageSize);
      this.matches.push(...page.filter(entry => this.includesEntry(entry)));
    }
    return this.matches.splice(0);
  }

  private includesEntry(entry: TimeEntry): boolean {
    const { billable } = this.selection;
    return (
      entry.ended_at !== null &&
      (billable === undefined || billable === entry.billable) &&
      this.scope.includesTime(entry)
    );
  }
}

function getNarrowestQuery(
  workspaceId: string,
  { range, filter }: ReportSelection,
): Query<'time_entries'> {
  const { member_id, project_id } = filter;
  if (member_id !== null) return queryUserEntries(workspaceId, member_id, range);
  if (project_id !== null)
    return queryProjectEntries({ workspace_id: workspaceId, project_id }, range);
  return queryWorkspaceEntries(workspaceId, range);
}
