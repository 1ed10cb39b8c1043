import { getBoardLink, getMyWorkLink, getTaskLink, parseLink, WORKSPACES_LINK } from './links';

const workspaceId = '11111111-1111-4111-8111-111111111111';
const projectId = '22222222-2222-4222-8222-222222222222';
const taskId = '33333333-3333-4333-8333-333333333333';
const taskLink = getTaskLink({ workspace_id: workspaceId, project_id: projectId, id: taskId });

test.each([
  [WORKSPACES_LINK, { kind: 'workspaces' }],
  [getMyWorkLink(workspaceId), { kind: 'myWork', workspaceId }],
  [getBoardLink(workspaceId, projectId), { kind: 'board', workspaceId, projectId }],
  [taskLink, { kind: 'task', workspaceId, projectId, taskId }],
  [`${taskLink}/comments`, { kind: 'task', workspaceId, projectId, taskId, section: 'Comments' }],
])('parses %s', (link, expected) => {
  expect(parseLink(link)).toEqual(expected);
});

test.each([
  ['an empty string', ''],
  ['another scheme', taskLink.replace('tidelane', 'https')],
  ['a truncated id', taskLink.slice(0, -4)],
  ['an extra path segment', `${taskLink}/files`],
])('returns null for %s', (_name, link) => {
  expect(parseLink(link)).toBeNull();
});
