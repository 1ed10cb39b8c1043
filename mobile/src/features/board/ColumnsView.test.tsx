import { fireEvent, render, screen } from '@testing-library/react-native';
import { COLLECTIONS } from '@tidelane/domain/model/collections';
import { Session } from '@tidelane/sync/Session';
import { AccessibilityInfo } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { MemoryStorage } from '../../../../dev/data/MemoryStorage';
import { MemoryBoard } from '../../../../packages/domain/test/MemoryBoard';
import { StackNavigator } from '../../navigation/StackNavigator';
import { AppServicesContext } from '../../services/AppServices';
import { selectProjectTasks } from '../../store/selectors';
import { useSessionStore } from '../../store/sessionStore';
import { useDocuments } from '../../store/useDocuments';
import { Screen } from '../../ui/Screen';
import { UiProvider } from '../../ui/UiProvider';
import { selectTasksByColumn } from './boardSelectors';
import { ColumnsView } from './ColumnsView';

jest.mock('@tidelane/sync/remote/listeners');
jest.setTimeout(120_000);
jest.useFakeTimers();
// Jest's scroll views have no native tag, which makes `useScrollOffset` warn.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** Renders A, B and C in To Do, on a session that queues its commands and never connects. */
function renderBoard({ isReadOnly = false } = {}) {
  const board = new MemoryBoard();
  board.seedTasks('To Do', ['A', 'B', 'C']);
  const { projectId, workspaceId } = board;
  const session = new Session({
    account: { id: 'ana' },
    storage: new MemoryStorage(),
    getTime: Date.now,
  });
  session.state.setState({ workspace: { id: workspaceId } });
  session.documents.setWorkspace(workspaceId);
  COLLECTIONS.forEach(name =>
    session.documents.mergeDocuments(name, [...board.tables[name].values()]),
  );
  useSessionStore.setState({ session });

  function Board() {
    const tasks = useDocuments(tables => selectProjectTasks(tables, projectId));
    return (
      <Screen>
        <ColumnsView
          projectId={projectId}
          tasks={tasks}
          isReadOnly={isReadOnly}
          onOpenTask={jest.fn()}
        />
      </Screen>
    );
  }

  render(
    <AppServicesContext value={{ device: { getRegion: () => ({ locale: 'en-US' }) } }}>
      <UiProvider scheme="light">
        <StackNavigator screens={{ Board }} />
      </UiProvider>
    </AppServicesContext>,
  );

  return function listTitles(columnName) {
    const tasksByColumn = selectTasksByColumn(session.documents.tables.getState(), projectId);
    return tasksByColumn.get(board.getColumn(columnName).id).map(task => task.title);
  };
}

function getCard(title) {
  return screen.getByRole('button', { name: title });
}

function performAction(title, label) {
  const card = getCard(title);
  const action = card.props.accessibilityActions.find(candidate => candidate.label === label);
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
}

test.each([
  ['B', 'Move up', ['B', 'A', 'C'], 'Moved to position 1 of 3'],
  ['A', 'Move down', ['B', 'A', 'C'], 'Moved to position 2 of 3'],
  ['C', 'Move to the top', ['C', 'A', 'B'], 'Moved to position 1 of 3'],
  ['A', 'Move to the bottom', ['B', 'C', 'A'], 'Moved to position 3 of 3'],
  ['B', 'Move to the next column', ['A', 'C'], 'Moved to Review'],
  [
    'B',
    'Move to the previous column',
    ['A', 'B', 'C'],
    'This card cannot move any further that way',
  ],
])('on card %s, the screen-reader action "%s" is announced', (title, label, expected, message) => {
  const listTitles = renderBoard();

  performAction(title, label);

  expect(listTitles('To Do')).toEqual(expected);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message);
});

test("a viewer's cards have no screen-reader actions", () => {
  renderBoard({ isReadOnly: true });

  expect(getCard('A').props.accessibilityActions).toBeUndefined();
});
