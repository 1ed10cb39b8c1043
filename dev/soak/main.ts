// Runs the soak with the settings of the environment, and prints its figures.
import { countBy } from 'es-toolkit';
import { runScript, ScriptError } from '../process/runScript';
import { hasViolations, type Check } from './Check';
import { runSoak } from './runSoak';
import { readSettings } from './settings';
import { isApplied, SoakLog } from './SoakLog';

const PROGRESS_INTERVAL_MS = 30_000;
const MAX_PRINTED_VIOLATIONS = 3;

function printCounts(title: string, counts: Record<string, number>): void {
  console.log(`\n${title}`);
  for (const [name, count] of Object.entries(counts)) {
    console.log(`${String(count).padStart(8)}  ${name}`);
  }
}

function printLog(log: SoakLog): void {
  const records = log.listRecords();
  const appliedRecords = records.filter(isApplied);
  const refusals = records.flatMap(({ outcomes: [outcome] }) =>
    outcome?.status === 'refused' ? [outcome] : [],
  );
  printCounts('Commands', {
    issued: records.length,
    applied: appliedRecords.length,
    ...countBy(refusals, refusal => `refused: ${refusal.code}`),
    'delivered more than once': records.filter(({ outcomes }) => outcomes.length > 1).length,
    'role changes': appliedRecords.filter(({ command }) => command.type === 'member.set_role')
      .length,
  });
  printCounts('Faults', log.faultCounts);
}

function printChecks(checks: Check[]): void {
  console.log('\n Checked  Breaches');
  for (const { name, checkedCount, violations } of checks) {
    console.log(
      `${String(checkedCount).padStart(8)}${String(violations.length).padStart(10)}  ${name}`,
    );
  }
  for (const { name, violations } of checks.filter(hasViolations)) {
    console.log(`\nBreach of "${name}":`);
    violations
      .slice(0, MAX_PRINTED_VIOLATIONS)
      .forEach(violation => console.log(JSON.stringify(violation)));
  }
}

runScript(async () => {
  const settings = readSettings();
  const log = new SoakLog();
  console.log(
    `Seed ${settings.seed}: ${settings.clientCount} clients, ${settings.commandCount} commands`,
  );
  setInterval(() => console.log(`${log.recordsById.size} commands issued`), PROGRESS_INTERVAL_MS);

  const checks = await runSoak(settings, log);
  printLog(log);
  printChecks(checks);
  if (checks.some(hasViolations)) throw new ScriptError('\nThe soak found a breach.');
  console.log(`\nThe soak is clean after ${Math.round(process.uptime())} s.`);
});
