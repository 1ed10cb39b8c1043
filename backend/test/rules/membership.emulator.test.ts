import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { PROJECT_COLLECTIONS } from './accessTable';
import {
  OTHER_WORKSPACE_ID,
  PROJECT_PATH,
  USER_IDS,
  WORKSPACE_ID,
  WORKSPACE_PATH,
  addMember,
  createClient,
  createId,
  deleteAsServer,
  getClient,
  setUpRulesEnvironment,
  writeAsServer,
} from './rulesEnvironment';

const TASK_PATH = `${PROJECT_PATH}/tasks/task-1`;
const WORKSPACE_FILTER = where('workspace_id', '==', WORKSPACE_ID);
const OTHER_WORKSPACE_FILTER = where('workspace_id', '==', OTHER_WORKSPACE_ID);

const getMembershipPath = userId => `${WORKSPACE_PATH}/members/${userId}`;
const getOwnMembershipRef = actor => doc(getClient(actor), getMembershipPath(USER_IDS[actor]));

async function queryGroupPaths(client, collectionId, ...constraints) {
  const snapshot = await getDocs(query(collectionGroup(client, collectionId), ...constraints));
  return snapshot.docs.map(result => result.ref.path);
}

setUpRulesEnvironment();

beforeAll(async () => {
  await writeAsServer(WORKSPACE_PATH, { name: 'Studio', owner_id: USER_IDS.owner });
  await writeAsServer(TASK_PATH, { workspace_id: WORKSPACE_ID, updated_at: new Date() });
});

describe('server-only changes', () => {
  test('a member cannot change their own role', () =>
    assertFails(updateDoc(getOwnMembershipRef('member'), { role: 'admin' })));

  test('an outsider cannot create their own membership', async () => {
    const membership = { workspace_id: WORKSPACE_ID, user_id: USER_IDS.outsider, role: 'viewer' };
    await assertFails(setDoc(getOwnMembershipRef('outsider'), membership));
  });

  test('an admin cannot delete their own membership', () =>
    assertFails(deleteDoc(getOwnMembershipRef('admin'))));

  test('the owner cannot add a paid plan to the workspace', () =>
    assertFails(updateDoc(doc(getClient('owner'), WORKSPACE_PATH), { plan: 'pro' })));
});

describe('a removed admin', () => {
  test.each([
    ['the workspace', client => getDoc(doc(client, WORKSPACE_PATH))],
    ['the member list', client => getDocs(collection(client, WORKSPACE_PATH, 'members'))],
    ['a task', client => getDoc(doc(client, TASK_PATH))],
    ['the tasks collection group', client => queryGroupPaths(client, 'tasks', WORKSPACE_FILTER)],
    ['invitations', client => getDocs(query(collection(client, 'invitations'), WORKSPACE_FILTER))],
  ])('loses read access to %s', async (_title, sendRequest) => {
    const userId = createId('removed');
    await addMember(WORKSPACE_ID, userId, 'admin');
    await assertSucceeds(sendRequest(createClient(userId)));

    await deleteAsServer(getMembershipPath(userId));

    await assertFails(sendRequest(createClient(userId)));
  });
});

describe('collection group members', () => {
  const viewerFilter = where('user_id', '==', USER_IDS.viewer);

  test('returns the memberships of the caller', async () => {
    const paths = await queryGroupPaths(getClient('viewer'), 'members', viewerFilter);
    expect(paths).toEqual([getMembershipPath(USER_IDS.viewer)]);
  });

  test('returns an empty result to a user with no membership', async () => {
    const userId = createId('new-user');
    const filter = where('user_id', '==', userId);
    expect(await queryGroupPaths(createClient(userId), 'members', filter)).toEqual([]);
  });

  test('denies a filter on another user', () =>
    assertFails(queryGroupPaths(getClient('owner'), 'members', viewerFilter)));

  test('denies a signed-out caller', () =>
    assertFails(queryGroupPaths(getClient('signedOut'), 'members', viewerFilter)));

  test('denies an unfiltered query', () =>
    assertFails(queryGroupPaths(getClient('owner'), 'members')));
});

describe.each(PROJECT_COLLECTIONS)('collection group %s', collectionId => {
  test('denies an unfiltered query', () =>
    assertFails(queryGroupPaths(getClient('owner'), collectionId)));

  test('denies a filter on another workspace', () =>
    assertFails(queryGroupPaths(getClient('owner'), collectionId, OTHER_WORKSPACE_FILTER)));
});

describe('task queries', () => {
  test('a viewer pages the tasks changed since a cursor', async () => {
    const page = [where('updated_at', '>', new Date(0)), orderBy('updated_at'), limit(100)];
    const paths = await queryGroupPaths(getClient('viewer'), 'tasks', WORKSPACE_FILTER, ...page);
    expect(paths).toEqual([TASK_PATH]);
  });

  test('an `in` filter that includes another workspace is denied', async () => {
    const filter = where('workspace_id', 'in', [WORKSPACE_ID, OTHER_WORKSPACE_ID]);
    await assertFails(queryGroupPaths(getClient('owner'), 'tasks', filter));
  });
});
