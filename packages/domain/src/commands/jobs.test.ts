import { MemoryBoard } from '../../test/MemoryBoard';
import { LIMITS } from '../limits';

const MAX_COMMIT_BYTES = 10 * 1024 * 1024;

test('a purge step deletes less than the commit limit when descriptions are at their limit', () => {
  const board = new MemoryBoard();
  const task = { title: 'Brief', description: '語'.repeat(LIMITS.descriptionLength) };
  const taskCount = 400;
  board.seedTasks('To Do', Array(taskCount).fill(task));
  board.execute('project.delete', {});

  board.stepJobs();

  const deletedCount = taskCount - board.listTasks().length;
  expect(deletedCount).toBeGreaterThan(0);
  expect(deletedCount * Buffer.byteLength(task.description)).toBeLessThan(MAX_COMMIT_BYTES);
});
