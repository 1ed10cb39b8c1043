import { noop } from 'es-toolkit';
import { unregisterDevice } from './pushRegistration';

jest.useFakeTimers();

test.each([
  ['rejects', () => Promise.reject(new Error('The gateway is unavailable'))],
  ['never settles', () => new Promise(noop)],
])('unregisterDevice resolves when the gateway %s', async (_name, unregister) => {
  const unregistration = unregisterDevice({ unregister });

  await jest.runAllTimersAsync();

  await expect(unregistration).resolves.toBeUndefined();
});
