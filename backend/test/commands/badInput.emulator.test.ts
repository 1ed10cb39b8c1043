import { Refusal } from '@tidelane/domain/commands/Refusal';
import { queryByUser, queryByWorkspace } from '@tidelane/domain/data/scopeQueries';
import { LIMITS } from '@tidelane/domain/limits';
import { WORKSPACE_COLLECTIONS } from '@tidelane/domain/model/collections';
import { createReportRequest } from '@tidelane/domain/reports/reportProtocol';
import { queryMemberships } from '@tidelane/domain/workspaces/workspaceQueries';
import { chunk, without } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { fetchDocument, fetchDocuments } from '../../../dev/data/server';
import { buildCommand } from '../../../dev/data/testAccount';
import * as deployedFunctions from '../../src';
import { buildTableCommand, TABLE_TYPES } from './buildTableCommand';
import { CommandFixture } from './CommandFixture';
import { createActor, uploadFixture } from './emulatorFixture';
import { listMutants, listValues, MUTATIONS, replaceValue } from './mutations';

/** A refusal is a sentence, and not a validator's or a runtime's diagnostic. */
const CLEAR_MESSAGE = /^(?!Invalid|Too )(?!.*(undefined|\[object))["A-Z].{5,200}$/;

let actor;
let own;
let foreign;
let initialDocuments;

const VALID_REQUESTS = {
  executeCommands: () => ({
    user_id: actor.id,
    sent_at: Date.now(),
    commands: [buildCommand(own.workspaceId, 'workspace.rename', { name: 'Studio' })],
  }),
  getAccountStatus: () => ({ user_id: actor.id }),
  getReport: () =>
    createReportRequest(
      own.workspaceId,
      {
        range: { from: '2026-03-02', to: '2026-03-08' },
        filter: { ...own.fixture.project, client_name: 'Harbor Coffee', member_id: actor.id },
      },
      '2026-03-09',
    ),
  deleteAccount: () => ({}),
};

async function createWorkspaceWithCommands() {
  const fixture = new CommandFixture(actor.id);
  const commands = Object.fromEntries(
    TABLE_TYPES.map(type => [type, buildTableCommand(type, fixture)]),
  );
  await uploadFixture(fixture);
  return { fixture, commands, workspaceId: fixture.workspace.id };
}

/** Reads both workspaces, and the actor's profile, timer and memberships. */
function fetchStoredDocuments() {
  return Promise.all([
    fetchDocument('users', { id: actor.id }),
    fetchDocuments(queryByUser('state', actor.id)),
    fetchDocuments(queryMemberships(actor.id)),
    ...[own, foreign].flatMap(({ workspaceId, fixture }) => [
      fetchDocument('workspaces', { id: workspaceId }),
      fetchDocuments(queryByUser('notifications', fixture.colleagueId)),
      ...WORKSPACE_COLLECTIONS.concat('invitations', 'jobs').map(collection =>
        fetchDocuments(queryByWorkspace(collection, workspaceId)),
      ),
    ]),
  ]);
}

/** Sends each mutant as the payload of its command, and returns those without a clear refusal. */
async function listUnrefusedCommands(mutants) {
  const outcomes = [];
  while (outcomes.length < mutants.length) {
    const [batch] = chunk(mutants.slice(outcomes.length), LIMITS.commandsPerBatch);
    const commands = batch.map(({ type, input }) =>
      buildCommand(own.commands[type].workspace_id, type, input),
    );
    outcomes.push(...(await actor.sendCommands(commands)));
  }
  return mutants
    .map(({ type, field }, index) => ({ type, field, ...outcomes[index] }))
    .filter(({ status, message }) => status !== 'refused' || !CLEAR_MESSAGE.test(message));
}

/** Returns the refusal of the request or of its first command. Rethrows any other error. */
async function fetchRefusalMessage(name, request) {
  try {
    return (await actor.callFunction(name, request)).outcomes?.[0]?.message;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}

beforeAll(async () => {
  actor = await createActor();
  own = await createWorkspaceWithCommands();
  foreign = await createWorkspaceWithCommands();
  initialDocuments = await fetchStoredDocuments();
});

describe('every command refuses, and writes nothing for', () => {
  test.each(MUTATIONS)('%s', async (_name, mutation) => {
    const mutants = TABLE_TYPES.flatMap((type, index) =>
      listMutants(own.commands[type].payload, mutation, index).map(mutant => ({ type, ...mutant })),
    );

    expect(mutants).not.toHaveLength(0);
    expect(await listUnrefusedCommands(mutants)).toEqual([]);
    expect(await fetchStoredDocuments()).toEqual(initialDocuments);
  });

  test('an id from another workspace of the same admin', async () => {
    // A user stops their own timer from any workspace.
    const mutants = without(TABLE_TYPES, 'timer.stop').flatMap(type => {
      const { payload } = own.commands[type];
      return listValues(payload)
        .filter(({ value }) => own.fixture.hasDocument(value))
        .map(({ path }) => ({
          type,
          field: path.join('.'),
          input: replaceValue(payload, path, get(foreign.commands[type].payload, path)),
        }));
    });

    expect(mutants).not.toHaveLength(0);
    expect(await listUnrefusedCommands(mutants)).toEqual([]);
    expect(await fetchStoredDocuments()).toEqual(initialDocuments);
  });
});

test('every callable has a valid request to mutate', () => {
  const callableNames = Object.keys(deployedFunctions).filter(
    name => deployedFunctions[name].__endpoint.callableTrigger,
  );
  expect(Object.keys(VALID_REQUESTS).sort()).toEqual(callableNames.sort());
});

test.each(Object.keys(VALID_REQUESTS))(
  'callable %s refuses every mutated request and writes nothing',
  async name => {
    const mutants = MUTATIONS.flatMap(([, mutation]) =>
      listMutants(VALID_REQUESTS[name](), mutation),
    );

    for (const { field, input } of mutants) {
      const message = await fetchRefusalMessage(name, input);
      expect({ field, message }).toEqual({ field, message: expect.stringMatching(CLEAR_MESSAGE) });
    }
    expect(await fetchStoredDocuments()).toEqual(initialDocuments);
  },
);

test('text that ends in half of a surrogate pair does not make the server fail', async () => {
  const fixture = new CommandFixture(actor.id);
  await uploadFixture(fixture);

  await actor.execute(fixture.workspace.id, 'task.update', {
    ...fixture.getEditBase(),
    changes: { title: 'Launch \ud83d' },
  });

  const [task] = await fetchDocuments(queryByWorkspace('tasks', fixture.workspace.id));
  expect(task.title).toBe('Launch \ufffd');
});
