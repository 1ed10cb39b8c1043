import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { pushMessage } from '../../../test/pushMessage';
import { AppServicesContext } from '../../services/AppServices';
import { useSessionStore } from '../../store/sessionStore';
import { useLinkStore } from '../links/linkStore';
import { usePushNotifications } from './usePushNotifications';

const otherUserMessage = { ...pushMessage, userId: 'user-2', link: 'tidelane://workspaces' };
const pushGateway = { register: jest.fn(), onReceive: jest.fn() };
const notifications = {
  getPermission: jest.fn(),
  requestPermission: jest.fn(),
  displayMessage: jest.fn().mockResolvedValue(),
  onPress: jest.fn(),
};

jest.useFakeTimers();

async function mountHook(permission) {
  notifications.getPermission.mockResolvedValue(permission);
  useSessionStore.setState({ session: { account: { id: pushMessage.userId } } });
  const firebase = { auth: { currentUser: { uid: pushMessage.userId } } };
  const services = { firebase, device: { notifications }, pushGateway };
  const queryClient = new QueryClient();
  renderHook(usePushNotifications, {
    wrapper: ({ children }) => (
      <AppServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </AppServicesContext>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(1));
}

test('does not ask for permission or register at launch', async () => {
  await mountHook('undetermined');

  expect(notifications.requestPermission).not.toHaveBeenCalled();
  expect(pushGateway.register).not.toHaveBeenCalled();
});

test('registers the same token again after a failure', async () => {
  pushGateway.register.mockRejectedValueOnce(new Error('The gateway is unavailable'));
  await mountHook('granted');

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  const [[token]] = pushGateway.register.mock.calls;
  expect(pushGateway.register.mock.calls).toEqual([[token], [token]]);
});

test("displays only the signed-in user's messages", async () => {
  await mountHook('granted');
  const [receiveMessage] = pushGateway.onReceive.mock.lastCall;

  receiveMessage(otherUserMessage);
  receiveMessage(pushMessage);

  expect(notifications.displayMessage.mock.calls).toEqual([[pushMessage]]);
});

test("ignores a tap on another user's message", async () => {
  await mountHook('granted');
  const [pressMessage] = notifications.onPress.mock.lastCall;

  pressMessage(otherUserMessage);

  expect(useLinkStore.getState().pendingTarget).toBeNull();
});
