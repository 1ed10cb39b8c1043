import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  WORKSPACE_ID,
  WORKSPACE_PATH,
  createClient,
  createId,
  getClient,
  setUpRulesEnvironment,
  writeAsServer,
} from './rulesEnvironment';

const HOUR_MS = 60 * 60 * 1000;
const INVITEE_ID = createId('invitee');
const INVITEE_EMAIL = `${INVITEE_ID}@example.com`;
const INVITATION_PATH = `invitations/${createId('invitation')}`;

const createInviteeClient = (email = INVITEE_EMAIL) =>
  createClient(INVITEE_ID, { email, email_verified: true });
const getInvitation = client => getDoc(doc(client, INVITATION_PATH));
const queryByInviteeEmail = client =>
  getDocs(
    query(
      collection(client, 'invitations'),
      where('email', '==', INVITEE_EMAIL),
      where('status', '==', 'pending'),
    ),
  );

setUpRulesEnvironment();

function writeInvitation(remainingMs: number) {
  return writeAsServer(INVITATION_PATH, {
    workspace_id: WORKSPACE_ID,
    email: INVITEE_EMAIL,
    role: 'viewer',
    status: 'pending',
    expires_at: new Date(Date.now() + remainingMs),
  });
}

beforeEach(() => writeInvitation(HOUR_MS));

test('an invitee cannot get a pending invitation after its expiry', async () => {
  await writeInvitation(-1);
  await assertFails(getInvitation(createInviteeClient()));
});

describe.each([
  ['lower', INVITEE_EMAIL],
  ['upper', INVITEE_EMAIL.toUpperCase()],
])('an invitee with a verified email in %s case', (_title, email) => {
  test('gets the invitation', () => assertSucceeds(getInvitation(createInviteeClient(email))));

  test('queries invitations by email', async () => {
    const snapshot = await queryByInviteeEmail(createInviteeClient(email));
    expect(snapshot.docs.map(invitation => invitation.ref.path)).toEqual([INVITATION_PATH]);
  });
});

describe.each([
  ['an invitee with an unverified email', { email: INVITEE_EMAIL, email_verified: false }],
  ['an invitee with no email_verified claim', { email: INVITEE_EMAIL }],
  ['a user with another verified email', { email: 'other@example.com', email_verified: true }],
  ['a user with no email', {}],
])('%s', (_title, claims) => {
  test('cannot get the invitation', () =>
    assertFails(getInvitation(createClient(INVITEE_ID, claims))));

  test('cannot query by the invited email', () =>
    assertFails(queryByInviteeEmail(createClient(INVITEE_ID, claims))));
});

describe('a verified invitee', () => {
  test('cannot change the invited role', () =>
    assertFails(updateDoc(doc(createInviteeClient(), INVITATION_PATH), { role: 'admin' })));

  test('cannot change the status', () =>
    assertFails(updateDoc(doc(createInviteeClient(), INVITATION_PATH), { status: 'accepted' })));

  test('cannot delete the invitation', () =>
    assertFails(deleteDoc(doc(createInviteeClient(), INVITATION_PATH))));

  test('cannot get the workspace before accepting', () =>
    assertFails(getDoc(doc(createInviteeClient(), WORKSPACE_PATH))));
});

test('an admin cannot list invitations without a filter', () =>
  assertFails(getDocs(collection(getClient('admin'), 'invitations'))));
