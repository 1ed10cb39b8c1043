import { once } from 'node:events';
import { connect } from 'node:net';
import { LOOPBACK_HOST } from '../ports';
import { ScriptError } from './runScript';

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsAvailable(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isPortInUse(port)) {
      throw new ScriptError(
        `Port ${port} is in use. Stop its process, or set TIDELANE_PORT_BASE to the first of ten free ports.`,
      );
    }
  }
}
