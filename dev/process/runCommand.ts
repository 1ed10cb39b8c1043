import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { registerCleanup, ScriptError } from './runScript';

/** Runs `command`, and interrupts it if the script exits first. Rejects on a non-zero exit code. */
export async function runCommand(
  command: string,
  args: string[],
  stdio: StdioOptions = 'inherit',
): Promise<void> {
  const child = spawn(command, args, { stdio });
  const exitEvent = once(child, 'exit');
  registerCleanup(() => {
    child.kill('SIGINT');
    return exitEvent;
  });
  const [exitCode, signal] = await exitEvent;
  if (exitCode !== 0) {
    throw new ScriptError(`\`${[command, ...args].join(' ')}\` exited with ${exitCode ?? signal}.`);
  }
}
