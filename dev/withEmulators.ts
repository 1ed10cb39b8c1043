// Runs the command in its arguments against the emulators. It reuses those of `npm run dev`;
// otherwise it starts empty ones and stops them afterward.
import { buildFunctions } from '../backend/build';
import { applyEmulatorEnvironment } from './emulators/environment';
import { areEmulatorsRunning, assertEmulatorsCanStart, startEmulators } from './emulators/launcher';
import { runCommand } from './process/runCommand';
import { runScript, ScriptError } from './process/runScript';

runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new ScriptError('Usage: withEmulators.ts <command> [arguments]');
  applyEmulatorEnvironment();
  if (await areEmulatorsRunning()) return runCommand(command, args);

  await assertEmulatorsCanStart();
  await buildFunctions();
  const emulators = await startEmulators();
  await Promise.race([emulators.termination, runCommand(command, args)]);
});
