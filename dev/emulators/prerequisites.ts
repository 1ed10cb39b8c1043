import { spawnSync } from 'node:child_process';
import { ScriptError } from '../process/runScript';

const PREREQUISITES = [
  {
    probeCommand: 'command -v firebase',
    message:
      'The Firebase CLI is not on PATH. Install it with `npm install --global firebase-tools@14`.',
  },
  {
    probeCommand: 'java -version',
    message: 'Java is not on PATH. The Firestore emulator requires a JRE, version 17 or later.',
  },
];

export function assertPrerequisitesInstalled(): void {
  for (const { probeCommand, message } of PREREQUISITES) {
    if (spawnSync(probeCommand, { shell: true }).status !== 0) throw new ScriptError(message);
  }
}
