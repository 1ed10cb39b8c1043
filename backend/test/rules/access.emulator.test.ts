import { filterAsync } from 'es-toolkit';
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  type FirestoreError,
} from 'firebase/firestore';
import { ACCESS_TABLE } from './accessTable';
import {
  deleteAsServer,
  getClient,
  setUpRulesEnvironment,
  writeAsServer,
  type Actor,
  type Client,
} from './rulesEnvironment';

const NON_OWNERS: Actor[] = ['signedOut', 'outsider', 'viewer', 'member', 'admin'];

setUpRulesEnvironment();

async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as FirestoreError).code === 'permission-denied') return false;
    throw error;
  }
}

/** Sends the request as each actor. `owner` goes last, so its write cannot affect another result. */
async function findAllowedActors(sendRequest: (client: Client) => Promise<unknown>) {
  const isActorAllowed = (actor: Actor) => isAllowed(sendRequest(getClient(actor)));
  const allowedActors = await filterAsync(NON_OWNERS, isActorAllowed);
  return (await isActorAllowed('owner')) ? [...allowedActors, 'owner'] : allowedActors;
}

describe.each(ACCESS_TABLE)('$pattern', row => {
  const { path, data, changes, listFilters = [], groupFilter, allowed } = row;

  test('get', async () => {
    await writeAsServer(path, data);
    const actors = await findAllowedActors(client => getDoc(doc(client, path)));
    expect(actors).toEqual(allowed.get ?? []);
  });

  test('list', async () => {
    const actors = await findAllowedActors(client =>
      getDocs(query(doc(client, path).parent, ...listFilters)),
    );
    expect(actors).toEqual(allowed.list ?? []);
  });

  test('collection-group query', async () => {
    const actors = await findAllowedActors(client =>
      getDocs(query(collectionGroup(client, doc(client, path).parent.id), groupFilter)),
    );
    expect(actors).toEqual(allowed.groupQuery ?? []);
  });

  test('create', async () => {
    await deleteAsServer(path);
    const actors = await findAllowedActors(client => setDoc(doc(client, path), data));
    expect(actors).toEqual(allowed.create ?? []);
  });

  test('update', async () => {
    await writeAsServer(path, data);
    const actors = await findAllowedActors(client => updateDoc(doc(client, path), changes));
    expect(actors).toEqual(allowed.update ?? []);
  });

  test('delete', async () => {
    await writeAsServer(path, data);
    const actors = await findAllowedActors(client => deleteDoc(doc(client, path)));
    expect(actors).toEqual(allowed.delete ?? []);
  });
});
