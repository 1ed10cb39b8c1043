// The script of `firebase emulators:exec`. The CLI starts it when every emulator is ready, and
// shuts down when it exits. Its stdin closes with the launcher, even after SIGKILL, so the
// emulators are never orphaned.
import { rmSync, writeFileSync } from 'node:fs';

const readyFile = process.env.EMULATOR_READY_FILE;

writeFileSync(readyFile, '');
process.stdin.on('end', () => rmSync(readyFile, { force: true })).resume();
