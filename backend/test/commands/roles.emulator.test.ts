import { COMMAND_CALLABLE } from '@tidelane/domain/commands/protocol';
import { COMMANDS } from '@tidelane/domain/commands/registry';
import { PORTS } from '../../../dev/emulators/environment';
import { EMULATOR_PROJECT_ID } from '../../../dev/emulators/projectId';
import { LOOPBACK_HOST } from '../../../dev/ports';
import { buildTableCommand, TABLE_TYPES } from './buildTableCommand';
import { CommandFixture } from './CommandFixture';
import { createActor, uploadFixture } from './emulatorFixture';
import { COMMAND_TABLE } from './commandTable';

const CALLABLE_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1/${COMMAND_CALLABLE}`;
const SIGNED_IN_ROLES = ['admin', 'member', 'viewer', 'outsider'];

let actor;

beforeAll(async () => {
  actor = await createActor();
});

async function sendAsRole(type, role) {
  const fixture = new CommandFixture(actor.id);
  const command = buildTableCommand(type, fixture);
  fixture.setActorRole(role);
  await uploadFixture(fixture);
  const [outcome] = await actor.sendCommands([command]);
  return outcome;
}

function sendWithoutToken(type) {
  const commands = [buildTableCommand(type, new CommandFixture(actor.id))];
  return fetch(CALLABLE_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Connection: 'close' },
    body: JSON.stringify({ data: { user_id: actor.id, sent_at: Date.now(), commands } }),
  });
}

test('the table lists every command of the registry', () => {
  expect([...TABLE_TYPES].sort()).toEqual(Object.keys(COMMANDS).sort());
});

describe.each(TABLE_TYPES)('%s', type => {
  const [allowedRoles] = COMMAND_TABLE[type];

  test.each(allowedRoles)('is applied for role %s', async role => {
    const outcome = await sendAsRole(type, role);
    expect(outcome).toMatchObject({ status: 'applied' });
    // The actor has a profile already, which profile.create leaves unchanged.
    expect(outcome.written.length > 0).toBe(type !== 'profile.create');
  });

  for (const role of SIGNED_IN_ROLES.filter(candidate => !allowedRoles.includes(candidate))) {
    test(`is forbidden for role ${role}`, async () => {
      expect(await sendAsRole(type, role)).toMatchObject({ status: 'refused', code: 'forbidden' });
    });
  }

  test('is rejected when signed out', async () => {
    expect((await sendWithoutToken(type)).status).toBe(401);
  });
});
