import { LIMITS } from '@tidelane/domain/limits';
import { chunk, range } from 'es-toolkit';
import { useToastStore } from '../../ui/showToast';
import { dispatchInChunks } from './dispatchInChunks';

const items = range(10_000);
const chunks = chunk(items, LIMITS.tasksPerCommand);

function buildAction() {
  return {
    items,
    message: 'Changed',
    dispatchChunk: jest.fn((chunkItems: number[]): string | null => `command-${chunkItems[0]}`),
    undoChunk: jest.fn(),
  };
}

test('splits 10,000 items into commands within the limit', () => {
  const action = buildAction();

  dispatchInChunks(action);

  expect(action.dispatchChunk.mock.calls.map(([chunkItems]) => chunkItems)).toEqual(chunks);
});

test('Undo reverses each chunk with the id of its command', () => {
  const action = buildAction();
  dispatchInChunks(action);

  useToastStore.getState().toast?.action?.onPress();

  expect(action.undoChunk.mock.calls).toEqual(
    chunks.map(chunkItems => [chunkItems, `command-${chunkItems[0]}`]),
  );
});

test('a refused chunk reverses the earlier ones', () => {
  const action = buildAction();
  action.dispatchChunk.mockReturnValueOnce('first').mockReturnValueOnce(null);

  expect(dispatchInChunks(action)).toBe(false);
  expect(action.undoChunk.mock.calls).toEqual([[chunks[0], 'first']]);
});
