import { range } from 'es-toolkit';
import { evaluateQuery } from '../data/query';
import { listCommenterIds } from './listCommenterIds';

const scope = { workspace_id: 'workspace-1', project_id: 'project-1' };
const task = { ...scope, id: 'task-1' };

/** Holds one comment for each item of `authorIds`, and counts the documents that it returns. */
function createReader(authorIds) {
  const comments = authorIds.map((author_id, index) => ({
    ...scope,
    id: `comment-${index}`,
    task_id: task.id,
    author_id,
  }));
  const reader = {
    readCount: 0,
    query(query) {
      const page = evaluateQuery(comments, query);
      reader.readCount += page.length;
      return page;
    },
  };
  return reader;
}

test.each([0, 1, 20, 45])('finds each of %i authors once', authorCount => {
  const authorIds = range(authorCount).map(index => `user-${index}`);
  const reader = createReader([...authorIds, ...authorIds, ...authorIds]);
  expect(listCommenterIds(reader, task)).toEqual(authorIds.sort());
});

test('reads one page for each author of a long thread', () => {
  const reader = createReader(range(1000).map(index => `user-${index % 3}`));
  listCommenterIds(reader, task);
  expect(reader.readCount).toBe(60);
});
