import { act, renderHook } from '@testing-library/react-native';
import { callFunction } from '@tidelane/sync/remote/callFunction';
import { AppServicesContext } from '../../services/AppServices';
import { deviceStorage } from '../../store/deviceStorage';
import { useSessionStore } from '../../store/sessionStore';
import { useDeletedAccountCleanup } from './useDeletedAccountCleanup';

jest.mock('@tidelane/sync/remote/callFunction');
jest.useFakeTimers();

const ENDED_USER_KEY = 'users/jo/outbox/v1/command';
const CURRENT_USER_KEY = 'users/ana/outbox/v1/command';
const services = { firebase: { auth: { currentUser: { uid: 'ana' } } } };

async function advanceOneMinute() {
  await act(() => jest.advanceTimersByTimeAsync(60_000));
}

async function mountHook() {
  await deviceStorage.setMany({ [ENDED_USER_KEY]: '{}', [CURRENT_USER_KEY]: '{}' });
  useSessionStore.setState({ status: 'signedIn' });
  const hook = renderHook(useDeletedAccountCleanup, {
    wrapper: ({ children }) => <AppServicesContext value={services}>{children}</AppServicesContext>,
  });
  await advanceOneMinute();
  return hook;
}

test("erases only a deleted account's data, once the server is reachable", async () => {
  callFunction.mockRejectedValueOnce(new Error('offline')).mockResolvedValue({ is_deleted: true });
  await mountHook();

  expect(await deviceStorage.getAllKeys()).toEqual([CURRENT_USER_KEY]);
});

test('keeps the outbox of an account that still exists', async () => {
  callFunction.mockResolvedValue({ is_deleted: false });
  await mountHook();

  expect(await deviceStorage.getAllKeys()).toContain(ENDED_USER_KEY);
});

test('keeps the outbox while the server is unreachable', async () => {
  callFunction.mockRejectedValue(new Error('offline'));
  await mountHook();

  expect(await deviceStorage.getAllKeys()).toContain(ENDED_USER_KEY);
});

test('stops retrying after it unmounts', async () => {
  callFunction.mockRejectedValue(new Error('offline'));
  (await mountHook()).unmount();
  await advanceOneMinute();
  callFunction.mockClear();

  await advanceOneMinute();

  expect(callFunction).not.toHaveBeenCalled();
});
