import { where, type DocumentData, type QueryConstraint } from 'firebase/firestore';
import {
  OWNER_PATH,
  PROJECT_PATH,
  USER_IDS,
  WORKSPACE_ID,
  WORKSPACE_PATH,
  type Actor,
} from './rulesEnvironment';
import { NOTIFICATION, PREF, PROFILE, PUSH_TOKEN, VIEW } from './userDocuments';

type Operation = 'get' | 'list' | 'groupQuery' | 'create' | 'update' | 'delete';

interface AccessRow {
  pattern: string;
  path: string;
  /** A valid document for `path`. */
  data: DocumentData;
  /** A valid update of `data`. */
  changes: DocumentData;
  /** The filters of the collection query; none by default. */
  listFilters?: QueryConstraint[];
  /** The filter of the collection-group query; it matches `data`. */
  groupFilter: QueryConstraint;
  /** The actors allowed per operation. An omitted operation is denied to every actor. */
  allowed: Partial<Record<Operation, Actor[]>>;
}

export const PROJECT_COLLECTIONS = [
  'columns',
  'tasks',
  'subtasks',
  'checklist_items',
  'comments',
  'attachments',
  'plans',
  'time_entries',
  'time_totals',
  'activity',
];

const OWNER: Actor[] = ['owner'];
const ADMINS: Actor[] = ['admin', 'owner'];
const MEMBERS: Actor[] = ['viewer', 'member', 'admin', 'owner'];

const OWNER_READ = { get: OWNER, list: OWNER };
const OWNER_READ_WRITE = { ...OWNER_READ, create: OWNER, update: OWNER, delete: OWNER };
const MEMBER_READ = { get: MEMBERS, list: MEMBERS };

const OWNER_FILTER = where('user_id', '==', USER_IDS.owner);
const WORKSPACE_FILTER = where('workspace_id', '==', WORKSPACE_ID);

const SHARED_DOCUMENT = {
  data: { workspace_id: WORKSPACE_ID, name: 'Original' },
  changes: { name: 'Renamed' },
  groupFilter: WORKSPACE_FILTER,
};

const USER_ROWS: AccessRow[] = [
  {
    pattern: 'users/{uid}',
    path: OWNER_PATH,
    data: PROFILE,
    changes: { display_name: 'Ana Lima' },
    groupFilter: where('id', '==', USER_IDS.owner),
    allowed: { get: OWNER, update: OWNER },
  },
  {
    pattern: 'users/{uid}/prefs/{type}',
    path: `${OWNER_PATH}/prefs/${PREF.type}`,
    data: PREF,
    changes: { enabled: false },
    groupFilter: OWNER_FILTER,
    allowed: OWNER_READ_WRITE,
  },
  {
    pattern: 'users/{uid}/push_tokens/{id}',
    path: `${OWNER_PATH}/push_tokens/device-1`,
    data: PUSH_TOKEN,
    changes: { ...PUSH_TOKEN, token: 'rotated-token' },
    groupFilter: OWNER_FILTER,
    allowed: OWNER_READ_WRITE,
  },
  {
    pattern: 'users/{uid}/views/{id}',
    path: `${OWNER_PATH}/views/${VIEW.id}`,
    data: VIEW,
    changes: { name: 'Renamed' },
    groupFilter: OWNER_FILTER,
    allowed: OWNER_READ_WRITE,
  },
  {
    pattern: 'users/{uid}/notifications/{id}',
    path: `${OWNER_PATH}/notifications/notification-1`,
    data: NOTIFICATION,
    changes: { read: true },
    groupFilter: OWNER_FILTER,
    allowed: { ...OWNER_READ, update: OWNER },
  },
  ...['receipts', 'state'].map(collectionId => ({
    pattern: `users/{uid}/${collectionId}/{id}`,
    path: `${OWNER_PATH}/${collectionId}/document-1`,
    data: { user_id: USER_IDS.owner, status: 'refused' },
    changes: { status: 'applied' },
    groupFilter: OWNER_FILTER,
    allowed: OWNER_READ,
  })),
];

const SHARED_ROWS: AccessRow[] = [
  {
    pattern: 'invitations/{id}',
    path: `invitations/${WORKSPACE_ID}`,
    data: { workspace_id: WORKSPACE_ID, email: 'invitee@example.com', status: 'pending' },
    changes: { status: 'accepted' },
    listFilters: [WORKSPACE_FILTER],
    groupFilter: WORKSPACE_FILTER,
    allowed: { get: ADMINS, list: ADMINS },
  },
  {
    ...SHARED_DOCUMENT,
    pattern: 'workspaces/{w}',
    path: WORKSPACE_PATH,
    allowed: { get: MEMBERS },
  },
  {
    pattern: 'workspaces/{w}/members/{uid}',
    path: `${WORKSPACE_PATH}/members/teammate`,
    data: { workspace_id: WORKSPACE_ID, user_id: 'teammate', role: 'member' },
    changes: { role: 'admin' },
    groupFilter: WORKSPACE_FILTER,
    allowed: MEMBER_READ,
  },
  ...['labels', 'categories', 'projects'].map(collectionId => ({
    ...SHARED_DOCUMENT,
    pattern: `workspaces/{w}/${collectionId}/{id}`,
    path: `${WORKSPACE_PATH}/${collectionId}/document-1`,
    allowed: MEMBER_READ,
  })),
  ...PROJECT_COLLECTIONS.map(collectionId => ({
    ...SHARED_DOCUMENT,
    pattern: `workspaces/{w}/projects/{p}/${collectionId}/{id}`,
    path: `${PROJECT_PATH}/${collectionId}/document-1`,
    allowed: { ...MEMBER_READ, groupQuery: MEMBERS },
  })),
];

const SERVER_ONLY_ROWS: AccessRow[] = [
  { pattern: 'jobs/{id}', path: `jobs/${WORKSPACE_ID}` },
  { pattern: 'unknown/{id}', path: `unknown/${WORKSPACE_ID}` },
  { pattern: 'users/{uid}/unknown/{id}', path: `${OWNER_PATH}/unknown/document-1` },
  { pattern: 'workspaces/{w}/unknown/{id}', path: `${WORKSPACE_PATH}/unknown/document-1` },
  {
    pattern: 'workspaces/{w}/projects/{p}/unknown/{id}',
    path: `${PROJECT_PATH}/unknown/document-1`,
  },
].map(location => ({ ...SHARED_DOCUMENT, ...location, allowed: {} }));

export const ACCESS_TABLE = [...USER_ROWS, ...SHARED_ROWS, ...SERVER_ONLY_ROWS];
