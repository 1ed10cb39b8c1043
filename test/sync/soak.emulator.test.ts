import { hasViolations } from '../../dev/soak/Check';
import { runSoak } from '../../dev/soak/runSoak';
import { SoakLog } from '../../dev/soak/SoakLog';

const SETTINGS = {
  seed: '1',
  clientCount: 4,
  commandCount: 300,
  maxConcurrentRequests: 1,
  maxOnlineWorkspaces: 1,
  areReceiptsEnabled: true,
  hasFunctionsRestart: false,
  timeoutMs: 180_000,
};

jest.setTimeout(SETTINGS.timeoutMs + 60_000);

test('a short soak breaches no invariant', async () => {
  const checks = await runSoak(SETTINGS, new SoakLog());
  expect(checks.filter(hasViolations)).toEqual([]);
});
