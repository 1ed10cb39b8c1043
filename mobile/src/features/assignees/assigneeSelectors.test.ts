import { selectOwnTasks } from './assigneeSelectors';

const UNASSIGNED_TASK = { id: 'task', project_id: 'project', assignee_ids: [], completed_at: null };

function createTables(rolesByUserId) {
  const members = Object.entries(rolesByUserId).map(([id, role]) => [
    id,
    { id, role, display_name: id },
  ]);
  return {
    members: new Map(members),
    projects: new Map([['project', { id: 'project', name: 'Logo' }]]),
    tasks: new Map([['task', UNASSIGNED_TASK]]),
  };
}

describe('an unassigned task', () => {
  test('belongs to an admin who is alone', () => {
    expect(selectOwnTasks(createTables({ ana: 'admin' }), 'ana')).toEqual([UNASSIGNED_TASK]);
  });

  test('still belongs to that admin after a viewer joins', () => {
    const tables = createTables({ ana: 'admin', vic: 'viewer' });
    expect(selectOwnTasks(tables, 'ana')).toEqual([UNASSIGNED_TASK]);
  });

  test('does not belong to the viewer', () => {
    expect(selectOwnTasks(createTables({ ana: 'admin', vic: 'viewer' }), 'vic')).toEqual([]);
  });

  test('does not belong to an admin who works with a member', () => {
    expect(selectOwnTasks(createTables({ ana: 'admin', jo: 'member' }), 'ana')).toEqual([]);
  });
});
