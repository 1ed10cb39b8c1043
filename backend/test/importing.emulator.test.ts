import { queryByUser } from '@tidelane/domain/data/scopeQueries';
import { runImport } from '@tidelane/domain/importing/runImport';
import { fetchDocuments } from '../../dev/data/server';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import {
  generateCsv,
  previewContent,
  previewSample,
} from '../../packages/domain/test/importSamples';

function importDraft(workspace, draft, account = workspace.admin) {
  return runImport(draft, {
    workspaceId: workspace.id,
    project: { name: 'Imported', color: '#04B6B1', client_name: '' },
    execute: (type, payload) => account.execute(workspace.id, type, payload),
  });
}

test('an import with assignees and comments notifies nobody', async () => {
  const workspace = await createTestWorkspace();
  const importer = await workspace.addMember('admin', { name: 'Rui Melo' });
  await importDraft(
    workspace,
    previewSample('trello.json', { members: await workspace.fetchAll('members') }),
    importer,
  );

  expect(await workspace.fetchAll('tasks')).toContainEqual(
    expect.objectContaining({
      title: 'Poster',
      assignee_ids: [workspace.admin.id],
      subtask_count: 1,
    }),
  );
  expect(await workspace.fetchAll('comments')).toHaveLength(2);
  expect(await fetchDocuments(queryByUser('notifications', workspace.admin.id))).toEqual([]);
});

test('an imported label reuses the workspace’s label of that name', async () => {
  const workspace = await createTestWorkspace();
  const label = await workspace.addLabel('Design');
  await importDraft(workspace, previewContent('Title,Labels\nPoster,DESIGN'));
  expect(await workspace.fetchAll('tasks')).toMatchObject([{ label_ids: [label.id] }]);
});

test('a completed task keeps the day of its completion', async () => {
  const workspace = await createTestWorkspace();
  await importDraft(workspace, previewContent('Title,Completed\nPoster,2026-01-02'));
  expect(await workspace.fetchAll('tasks')).toMatchObject([
    { completed_at: Date.UTC(2026, 0, 2, 12) },
  ]);
});

test('a retry that overlaps the first attempt gives one complete project', async () => {
  const workspace = await createTestWorkspace();
  const draft = previewContent(generateCsv(20));
  const [first, second] = await Promise.all([
    importDraft(workspace, draft),
    importDraft(workspace, draft),
  ]);
  expect(second.projectId).toBe(first.projectId);
  expect(await workspace.fetchAll('tasks')).toHaveLength(20);
});

test('a member cannot import', async () => {
  const workspace = await createTestWorkspace();
  const member = await workspace.addMember('member');
  await expect(importDraft(workspace, previewContent(generateCsv(1)), member)).rejects.toThrow(
    'Only admins',
  );
});
