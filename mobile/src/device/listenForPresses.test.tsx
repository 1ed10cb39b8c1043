import notifee, { EventType } from '@notifee/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { pushMessage } from '../../test/pushMessage';
import { listenForPresses } from './listenForPresses';

const notification = { id: pushMessage.notificationId, data: pushMessage };
const pressEvent = { type: EventType.PRESS, detail: { notification } };
const handler = jest.fn();
let subscribe;
let emitForegroundEvent;
let emitBackgroundEvent;

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  subscribe = listenForPresses();
  [emitForegroundEvent] = notifee.onForegroundEvent.mock.lastCall;
  [emitBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;
});

test('reports a press in the foreground', () => {
  subscribe(handler);

  emitForegroundEvent(pressEvent);

  expect(handler.mock.calls).toEqual([[pushMessage]]);
});

test('reports a press in the background', async () => {
  subscribe(handler);

  await emitBackgroundEvent(pressEvent);

  expect(handler.mock.calls).toEqual([[pushMessage]]);
});

test('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });

  subscribe(handler);
  await flushPromises();

  expect(handler.mock.calls).toEqual([[pushMessage]]);
});

test('replays a press that preceded the subscription', async () => {
  await emitBackgroundEvent(pressEvent);

  subscribe(handler);

  expect(handler.mock.calls).toEqual([[pushMessage]]);
});

test('reports a cold-start press once when notifee reports it twice', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  await emitBackgroundEvent(pressEvent);

  subscribe(handler);
  await flushPromises();

  expect(handler).toHaveBeenCalledTimes(1);
});

test('does not replay a press to a second subscriber', async () => {
  await emitBackgroundEvent(pressEvent);
  subscribe(jest.fn());

  subscribe(handler);

  expect(handler).not.toHaveBeenCalled();
});

test('ignores a dismissal', () => {
  subscribe(handler);

  emitForegroundEvent({ ...pressEvent, type: EventType.DISMISSED });

  expect(handler).not.toHaveBeenCalled();
});

test('ignores a notification that carries no push message', () => {
  subscribe(handler);

  emitForegroundEvent({ type: EventType.PRESS, detail: { notification: { data: {} } } });

  expect(handler).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribing', () => {
  const unsubscribe = subscribe(handler);
  unsubscribe();

  emitForegroundEvent(pressEvent);

  expect(handler).not.toHaveBeenCalled();
});
