import { renderHook } from '@testing-library/react-native';
import { DocumentStore } from '@tidelane/sync/DocumentStore';
import { attempt } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';
import { useSessionStore } from '../../store/sessionStore';
import { useCommands } from '../../store/useCommands';
import { useTimerActions } from './useTimerActions';

jest.mock('../../store/useCommands');

const HOUR_MS = 3_600_000;

/** Returns the commands that an offline device queues when its user starts a timer on `task`. */
function queueStart(workspace, { project_id, task_id }) {
  const documents = new DocumentStore();
  documents.mergeDocuments('state', workspace.listDocuments('state'));
  useSessionStore.setState({ session: { documents } });
  const dispatch = jest.fn();
  useCommands.mockReturnValue({ dispatch });
  renderHook(useTimerActions).result.current.startTimer({ project_id, id: task_id });
  return dispatch.mock.calls;
}

test('switching tasks stops the running timer even when the server refuses the start', () => {
  const workspace = new MemoryWorkspace(Date.parse('2027-03-10T09:00Z'));
  const firstTask = workspace.addTask(workspace.addProject());
  const nextTask = workspace.addTask(workspace.addProject());
  workspace.execute('timer.start', { ...firstTask, entry_id: createUuid(), utc_offset_min: 0 });
  workspace.now += HOUR_MS;
  const commands = queueStart(workspace, nextTask);
  workspace.execute('project.set_archived', { project_id: nextTask.project_id, archived: true });

  for (const [type, payload] of commands) attempt(() => workspace.execute(type, payload));

  expect(workspace.listDocuments('time_entries')).toMatchObject([{ ended_at: workspace.now }]);
});
