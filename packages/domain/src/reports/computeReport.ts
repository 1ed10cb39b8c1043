import { countBy, keyBy, orderBy } from 'es-toolkit';
import { listDays } from '../days';
import type { Project } from '../model/project';
import type { TimeTotal } from '../model/timeEntry';
import { groupTimes, listDailyTimes, NO_TIME, sumTimes } from '../time/loggedTime';
import { NO_CLIENT, ReportScope, type ReportTask } from './reportFilter';
import type { Report, ReportRequest } from './reportProtocol';

/** Each list may hold more than the request selects. */
interface ReportData {
  projects: Project[];
  totals: TimeTotal[];
  tasks: ReportTask[];
}

export function computeReport(
  request: ReportRequest,
  { projects, totals, tasks }: ReportData,
): Report {
  const { period, previous_period, today } = request;
  const scope = new ReportScope(projects, request.filter);
  const projectsById = keyBy(projects, project => project.id);
  const includedTotals = totals.filter(total => scope.includesTime(total));
  const times = listDailyTimes(includedTotals, period);
  const timesByDay = keyBy(
    groupTimes(times, time => time.day),
    group => group.key,
  );
  const completedTasks = tasks.filter(task => scope.includesCompleted(task, period));

  return {
    time: sumTimes(times),
    previous_time: sumTimes(listDailyTimes(includedTotals, previous_period)),
    time_by_day: listDays(period).map(day => timesByDay[day] ?? { key: day, ...NO_TIME }),
    time_by_member: groupTimes(times, time => time.user_id),
    time_by_project: groupTimes(times, time => time.project_id),
    time_by_client: groupTimes(
      times,
      time => projectsById[time.project_id]?.client_name ?? NO_CLIENT,
    ),
    completed_count: completedTasks.length,
    previous_completed_count: tasks.filter(task => scope.includesCompleted(task, previous_period))
      .length,
    completed_by_member: countCredits(completedTasks, scope),
    overdue_count: tasks.filter(task => scope.includesOverdue(task, today)).length,
  };
}

function countCredits(tasks: ReportTask[], scope: ReportScope): Report['completed_by_member'] {
  const userIds = tasks
    .flatMap(task => task.completed_by_ids)
    .filter(id => scope.includesAnyUser([id]));
  const credits = Object.entries(countBy(userIds, id => id)).map(([user_id, count]) => ({
    user_id,
    count,
  }));
  return orderBy(credits, ['count', 'user_id'], ['desc', 'asc']);
}
