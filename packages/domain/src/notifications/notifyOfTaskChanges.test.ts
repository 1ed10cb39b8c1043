import { range } from 'es-toolkit';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';
import { JOB_PAGE_SIZE } from '../commands/jobs';
import { getInitialColumnId } from '../projects/insertProject';
import { describeNotification } from './describeNotification';

test('deleting a column of more than a page notifies an assignee once, of every task', () => {
  const workspace = new MemoryWorkspace(Date.parse('2027-03-10T09:00Z'));
  workspace.addMember('jo', 'member');
  const project_id = workspace.addProject();
  range(JOB_PAGE_SIZE + 1).forEach(() => workspace.addTask(project_id, { assignee_ids: ['jo'] }));

  workspace.execute('column.delete', {
    project_id,
    column_id: getInitialColumnId(project_id, 0),
    target_column_id: getInitialColumnId(project_id, 1),
  });
  workspace.finishJobs();

  const headlines = workspace
    .listDocuments('notifications')
    .filter(({ type }) => type === 'moved')
    .map(notification => describeNotification(notification, 'en-US').headline);
  expect(headlines).toEqual(['ana moved 401 tasks to In Progress']);
});
