import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
  type TokenOptions,
} from '@firebase/rules-unit-testing';
import { deleteDoc, doc, setDoc, setLogLevel, type DocumentData } from 'firebase/firestore';

export type Client = ReturnType<RulesTestContext['firestore']>;

/**
 * `outsider` is an admin of `OTHER_WORKSPACE_ID` only. `owner` owns `WORKSPACE_ID` and the documents
 * under `OWNER_PATH`.
 */
export type Actor = 'signedOut' | 'outsider' | 'viewer' | 'member' | 'admin' | 'owner';

/** Test files share one emulator project and may run in parallel, so each uses unique ids. */
export function createId(prefix: string): string {
  return `${prefix}-${randomUUID()}`;
}

export const WORKSPACE_ID = createId('workspace');
export const OTHER_WORKSPACE_ID = createId('other-workspace');
export const USER_IDS = {
  outsider: createId('outsider'),
  viewer: createId('viewer'),
  member: createId('member'),
  admin: createId('admin'),
  owner: createId('owner'),
};
export const OWNER_PATH = `users/${USER_IDS.owner}`;
export const WORKSPACE_PATH = `workspaces/${WORKSPACE_ID}`;
export const PROJECT_PATH = `${WORKSPACE_PATH}/projects/project-1`;

let environment: RulesTestEnvironment;
let clients: Record<Actor, Client>;

export function getClient(actor: Actor): Client {
  return clients[actor];
}

export function createClient(userId: string, claims?: TokenOptions): Client {
  return environment.authenticatedContext(userId, claims).firestore();
}

export function writeAsServer(path: string, data: DocumentData): Promise<void> {
  return environment.withSecurityRulesDisabled(server =>
    setDoc(doc(server.firestore(), path), data),
  );
}

export function deleteAsServer(path: string): Promise<void> {
  return environment.withSecurityRulesDisabled(server => deleteDoc(doc(server.firestore(), path)));
}

export function addMember(workspaceId: string, userId: string, role: string): Promise<void> {
  return writeAsServer(`workspaces/${workspaceId}/members/${userId}`, {
    workspace_id: workspaceId,
    user_id: userId,
    role,
  });
}

async function createMemberClient(
  workspaceId: string,
  userId: string,
  role: string,
): Promise<Client> {
  await addMember(workspaceId, userId, role);
  return createClient(userId, { email: `${userId}@example.com`, email_verified: true });
}

/** Registers the Jest hooks that load firestore.rules and create a client for each actor. */
export function setUpRulesEnvironment(): void {
  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-tidelane-rules',
      firestore: { rules: readFileSync(join(__dirname, '../../firestore.rules'), 'utf8') },
    });
    clients = {
      signedOut: environment.unauthenticatedContext().firestore(),
      outsider: await createMemberClient(OTHER_WORKSPACE_ID, USER_IDS.outsider, 'admin'),
      viewer: await createMemberClient(WORKSPACE_ID, USER_IDS.viewer, 'viewer'),
      member: await createMemberClient(WORKSPACE_ID, USER_IDS.member, 'member'),
      admin: await createMemberClient(WORKSPACE_ID, USER_IDS.admin, 'admin'),
      owner: await createMemberClient(WORKSPACE_ID, USER_IDS.owner, 'admin'),
    };
  });

  afterAll(() => environment.cleanup());
}
