import { randomUUID } from 'node:crypto';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';
import { getMonthRange } from '../days';
import { getInitialColumnId } from '../projects/insertProject';
import { formatDuration, formatHours } from '../time/durations';
import { computeReport } from './computeReport';
import { EMPTY_REPORT_FILTER } from './reportFilter';
import { createReportRequest } from './reportProtocol';

function createFixture() {
  const workspace = new MemoryWorkspace(Date.parse('2027-03-15T12:00Z'));
  const task = workspace.addTask(workspace.addProject());
  const computeMonthReport = day =>
    computeReport(
      createReportRequest(
        workspace.id,
        { range: getMonthRange(day), filter: EMPTY_REPORT_FILTER },
        day,
      ),
      {
        projects: workspace.listDocuments('projects'),
        totals: workspace.listDocuments('time_totals'),
        tasks: workspace.listDocuments('tasks'),
      },
    );
  return { workspace, task, computeMonthReport };
}

test('three 20-minute entries report 1.0 hours', () => {
  const { workspace, task, computeMonthReport } = createFixture();

  for (const day of ['2027-03-01', '2027-03-02', '2027-03-03']) {
    workspace.execute('time_entry.create', {
      ...task,
      entry_id: randomUUID(),
      day,
      duration_sec: 20 * 60,
      note: '',
      billable: true,
    });
  }

  expect(formatHours(computeMonthReport('2027-03-01').time.total_sec, '.')).toBe('1.0');
});

test.each([
  ['+00:00', 0],
  ['-03:00', -180],
  ['+09:00', 540],
])(
  "a timer from 22:30 to 01:15 at UTC%s across a month's end counts only in the first month",
  (zone, utc_offset_min) => {
    const { workspace, task, computeMonthReport } = createFixture();
    const entry_id = randomUUID();

    workspace.now = Date.parse(`2027-03-31T22:30${zone}`);
    workspace.execute('timer.start', { ...task, entry_id, utc_offset_min });
    workspace.now = Date.parse(`2027-04-01T01:15${zone}`);
    workspace.execute('timer.stop', { project_id: task.project_id, entry_id });

    expect(formatDuration(computeMonthReport('2027-03-01').time.total_sec)).toBe('2h 45m');
    expect(computeMonthReport('2027-04-01').time.total_sec).toBe(0);
  },
);

test('a task with two assignees credits both and counts once', () => {
  const { workspace, task, computeMonthReport } = createFixture();
  workspace.addMember('jo', 'member');

  workspace.addTask(task.project_id, {
    column_id: getInitialColumnId(task.project_id, 2),
    assignee_ids: ['ana', 'jo'],
  });

  expect(computeMonthReport('2027-03-01')).toMatchObject({
    completed_count: 1,
    completed_by_member: [
      { user_id: 'ana', count: 1 },
      { user_id: 'jo', count: 1 },
    ],
  });
});
