import { randomUUID } from 'node:crypto';
import { groupBy } from 'es-toolkit';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';
import { getInitialColumnId } from '../projects/insertProject';
import { formatClientSummary } from './clientSummary';
import { createLocalPeriod } from './periods';

function addClientWork(workspace, clientName) {
  const projectId = workspace.addProject(clientName);
  const tasks = ['upcoming', 'started', 'finished'].map((status, columnIndex) =>
    workspace.addTask(projectId, {
      title: `${clientName} ${status}`,
      column_id: getInitialColumnId(projectId, columnIndex),
      due_date: '2027-05-14',
    }),
  );
  workspace.execute('time_entry.create', {
    ...tasks[1],
    entry_id: randomUUID(),
    day: '2027-05-04',
    duration_sec: 5400,
    note: 'Internal note',
    billable: true,
  });
}

test("lists one client's work and hours, and nothing of another client", () => {
  const workspace = new MemoryWorkspace(Date.parse('2027-05-05T12:00Z'));
  addClientWork(workspace, 'Harbor');
  addClientWork(workspace, 'Fern');

  const summary = formatClientSummary({
    clientName: 'Harbor',
    period: createLocalPeriod({ from: '2027-05-03', to: '2027-05-09' }),
    projects: workspace.listDocuments('projects'),
    columnsByProject: groupBy(workspace.listDocuments('columns'), column => column.project_id),
    tasks: workspace.listDocuments('tasks'),
    totals: workspace.listDocuments('time_totals'),
    region: { locale: 'en-GB', decimalSeparator: '.' },
  });

  expect(summary).toBe(`Harbor: status for 3 May – 9 May 2027

Done (1)
• Harbor finished

Under way (1)
• Harbor started (due 14 May)

Coming up (1)
• Harbor upcoming (due 14 May)

Hours: 1.5 (1.5 billable)
• Project: 1.5`);
});
