import type { ReactElement } from 'react';
import type { ScreenProps } from '../../store/routes';
import { CompletedTasksDetail } from './detail/CompletedTasksDetail';
import { EntriesDetail } from './detail/EntriesDetail';
import { OverdueTasksDetail } from './detail/OverdueTasksDetail';

const DETAILS = {
  entries: EntriesDetail,
  billableEntries: EntriesDetail,
  completedTasks: CompletedTasksDetail,
  overdueTasks: OverdueTasksDetail,
};

/** The entries or the tasks behind one figure of a report. */
export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): ReactElement {
  const Detail = DETAILS[route.params.kind];
  return <Detail {...route.params} />;
}
