import { Linking } from 'react-native';
import { listenForUrls } from './listenForUrls';

const LINK = 'tidelane://workspaces';

test('reports the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(LINK);

  await expect(new Promise(listenForUrls)).resolves.toBe(LINK);
});

test('reports a URL that arrives while the app is running', () => {
  const handler = jest.fn();
  Linking.getInitialURL.mockResolvedValueOnce(null);
  listenForUrls(handler);

  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  emitUrl({ url: LINK });

  expect(handler.mock.calls).toEqual([[LINK]]);
});
