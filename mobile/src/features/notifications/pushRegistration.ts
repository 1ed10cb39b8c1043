import { noop, withTimeout } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { PushGateway } from '../../services/PushGateway';
import { deviceStorage } from '../../store/deviceStorage';

const TOKEN_KEY = 'push_token';
const UNREGISTER_TIMEOUT_MS = 3000;

/** Registers and returns this installation's token, which is the same for each of its users. */
export async function registerDevice(pushGateway: PushGateway): Promise<string> {
  const token = (await deviceStorage.getItem(TOKEN_KEY)) ?? createUuid();
  await deviceStorage.setItem(TOKEN_KEY, token);
  await pushGateway.register(token);
  return token;
}

/** Resolves also when the gateway fails or hangs: the device drops another user's messages anyway. */
export async function unregisterDevice(pushGateway: PushGateway): Promise<void> {
  await withTimeout(() => pushGateway.unregister(), UNREGISTER_TIMEOUT_MS).catch(noop);
}
