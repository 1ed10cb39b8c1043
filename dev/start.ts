// `npm run dev`: runs the emulators and the browser entry until it is interrupted.
import path from 'node:path';
import { watchFunctions } from '../backend/build';
import { DEMO_LOGINS } from './data/demoLogins';
import { seedDemoData } from './data/seedDemoData';
import { applyEmulatorEnvironment, PORTS, WEB_URL } from './emulators/environment';
import { assertEmulatorsCanStart, EMULATOR_LOG_FILE, startEmulators } from './emulators/launcher';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { pollUntil } from './process/pollUntil';
import { assertPortsAvailable, isPortInUse } from './process/portStatus';
import { runCommand } from './process/runCommand';
import { runScript } from './process/runScript';
import { runScheduledJobs } from './runScheduledJobs';

const DATA_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'emulator-data');

/** Vite exits its process on SIGTERM and when its stdin closes, so it runs in a child process. */
function runWebServer(): Promise<void> {
  const args = ['--import', 'tsx', path.join(__dirname, 'browser/serve.ts')];
  return runCommand(process.execPath, args, ['pipe', 'inherit', 'inherit']);
}

function printSummary(): void {
  console.log(`\nTidelane is running at ${WEB_URL}\n\nDemo logins:`);
  for (const { role, email, password } of DEMO_LOGINS) {
    console.log(`  ${role.padEnd(8)}${email.padEnd(32)} ${password}`);
  }
  console.log(`\nServer log: ${path.relative(ROOT_DIRECTORY, EMULATOR_LOG_FILE)}`);
  console.log(
    `Press Ctrl-C to stop. Data is saved to ${path.relative(ROOT_DIRECTORY, DATA_DIRECTORY)}.`,
  );
}

async function runDevelopmentServers(): Promise<void> {
  await assertPortsAvailable([PORTS.web]);
  await assertEmulatorsCanStart();
  applyEmulatorEnvironment();

  await watchFunctions();
  const emulators = await startEmulators({ dataDirectory: DATA_DIRECTORY });
  const serverTermination = Promise.race([emulators.termination, runWebServer()]);

  const startup = Promise.all([seedDemoData(), pollUntil(() => isPortInUse(PORTS.web))]);
  await Promise.race([serverTermination, startup]);
  printSummary();
  await Promise.race([serverTermination, runScheduledJobs()]);
}

runScript(runDevelopmentServers, { signalExitCode: 0 });
