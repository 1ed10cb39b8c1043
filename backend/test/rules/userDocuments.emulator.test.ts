import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { NOTIFICATION_TYPES } from '@tidelane/domain/model/notificationType';
import { omit } from 'es-toolkit';
import { deleteField, doc, setDoc, updateDoc } from 'firebase/firestore';
import {
  OWNER_PATH,
  USER_IDS,
  getClient,
  setUpRulesEnvironment,
  writeAsServer,
} from './rulesEnvironment';
import { NOTIFICATION, PREF, PROFILE, PUSH_TOKEN, VIEW } from './userDocuments';

setUpRulesEnvironment();

describe('profile', () => {
  const updateProfile = changes => updateDoc(doc(getClient('owner'), OWNER_PATH), changes);
  const createDataUrl = length => 'data:image/jpeg;base64,'.padEnd(length, 'A');

  beforeEach(() => writeAsServer(OWNER_PATH, PROFILE));

  test.each([
    ['a display_name of 1 character', { display_name: 'A' }],
    ['a display_name of 60 surrogate pairs', { display_name: '\u{20BB7}'.repeat(60) }],
    ['a null avatar_url', { avatar_url: null }],
    ['an https avatar_url', { avatar_url: 'https://example.com/new.png' }],
    ['an image data URL of 20,000 characters', { avatar_url: createDataUrl(20_000) }],
    ['a time_zone of 64 characters', { time_zone: 'z'.repeat(64) }],
  ])('allows %s', (_title, changes) => assertSucceeds(updateProfile(changes)));

  test.each([
    ['an empty display_name', { display_name: '' }],
    ['a blank display_name', { display_name: ' \t\n' }],
    ['a display_name of Unicode spaces', { display_name: '\u00a0\u3000' }],
    ['a display_name of 61 characters', { display_name: 'a'.repeat(61) }],
    ['a non-string display_name', { display_name: ['Ana'] }],
    ['a removed display_name', { display_name: deleteField() }],
    ['an http avatar_url', { avatar_url: 'http://example.com/?next=https://example.com' }],
    ['a non-image data URL', { avatar_url: 'data:text/html,hello' }],
    ['an image data URL of 20,001 characters', { avatar_url: createDataUrl(20_001) }],
    ['a removed avatar_url', { avatar_url: deleteField() }],
    ['an empty time_zone', { time_zone: '' }],
    ['a time_zone of 65 characters', { time_zone: 'z'.repeat(65) }],
    ['a changed id', { id: USER_IDS.admin }],
    ['a changed email', { email: 'other@example.com' }],
    ['a changed created_at', { created_at: new Date(0) }],
    ['a self-granted role', { role: 'admin' }],
    ['a self-granted paid plan beside a valid change', { display_name: 'Ana', plan: 'pro' }],
  ])('denies %s', (_title, changes) => assertFails(updateProfile(changes)));

  test('allows an update while an unaffected field is invalid', async () => {
    await writeAsServer(OWNER_PATH, { ...PROFILE, time_zone: null });
    await assertSucceeds(updateProfile({ display_name: 'Ana Lima' }));
  });
});

describe('notification', () => {
  const path = `${OWNER_PATH}/notifications/notification-1`;

  beforeAll(() => writeAsServer(path, NOTIFICATION));

  test.each([
    ['a non-boolean read', { read: 'true' }],
    ['a removed read', { read: deleteField() }],
    ['a changed payload beside read', { read: true, payload: {} }],
  ])('denies %s', (_title, changes) =>
    assertFails(updateDoc(doc(getClient('owner'), path), changes)),
  );
});

describe('notification preference', () => {
  const setPref = (id, pref) => setDoc(doc(getClient('owner'), OWNER_PATH, 'prefs', id), pref);

  test.each(NOTIFICATION_TYPES)('allows type %s', type =>
    assertSucceeds(setPref(type, { ...PREF, type })),
  );

  test('denies an unknown type', () => assertFails(setPref('digest', { ...PREF, type: 'digest' })));

  test.each([
    ['a type other than the document id', { ...PREF, type: 'moved' }],
    ['the user_id of another user', { ...PREF, user_id: USER_IDS.admin }],
    ['a non-boolean enabled', { ...PREF, enabled: 1 }],
    ['a missing field', omit(PREF, ['enabled'])],
    ['an extra field', { ...PREF, plan: 'pro' }],
  ])('denies %s', (_title, pref) => assertFails(setPref(PREF.type, pref)));
});

describe('push token', () => {
  const setPushToken = pushToken =>
    setDoc(doc(getClient('owner'), OWNER_PATH, 'push_tokens', 'device-1'), pushToken);

  test.each([
    ['a token of 4,096 characters', { ...PUSH_TOKEN, token: 't'.repeat(4096) }],
    ['a platform of 20 characters', { ...PUSH_TOKEN, platform: 'p'.repeat(20) }],
  ])('allows %s', (_title, pushToken) => assertSucceeds(setPushToken(pushToken)));

  test.each([
    ['an empty token', { ...PUSH_TOKEN, token: '' }],
    ['a token of 4,097 characters', { ...PUSH_TOKEN, token: 't'.repeat(4097) }],
    ['a platform of 21 characters', { ...PUSH_TOKEN, platform: 'p'.repeat(21) }],
    ['an updated_at other than the request time', { ...PUSH_TOKEN, updated_at: new Date(0) }],
    ['the user_id of another user', { ...PUSH_TOKEN, user_id: USER_IDS.admin }],
    ['a missing field', omit(PUSH_TOKEN, ['platform'])],
    ['an extra field', { ...PUSH_TOKEN, role: 'admin' }],
  ])('denies %s', (_title, pushToken) => assertFails(setPushToken(pushToken)));
});

describe('saved view', () => {
  const setView = view => setDoc(doc(getClient('owner'), OWNER_PATH, 'views', VIEW.id), view);
  const setFilter = changes => setView({ ...VIEW, filter: { ...VIEW.filter, ...changes } });
  const createIds = length => Array.from({ length }, (_item, index) => `id-${index}`);

  test('allows a name of 60 characters', () =>
    assertSucceeds(setView({ ...VIEW, name: 'n'.repeat(60) })));

  test.each([
    ['an empty name', { ...VIEW, name: '' }],
    ['a name of 61 characters', { ...VIEW, name: 'n'.repeat(61) }],
    ['an id other than the document id', { ...VIEW, id: 'view-2' }],
    ['the user_id of another user', { ...VIEW, user_id: USER_IDS.admin }],
    ['a non-string workspace_id', { ...VIEW, workspace_id: 1 }],
    ['a non-string project_id', { ...VIEW, project_id: 1 }],
    ['a missing field', omit(VIEW, ['project_id'])],
    ['an extra field', { ...VIEW, shared: true }],
    ['a non-map filter', { ...VIEW, filter: 'urgent' }],
    ['a filter with a missing key', { ...VIEW, filter: omit(VIEW.filter, ['due']) }],
  ])('denies %s', (_title, view) => assertFails(setView(view)));

  describe.each(['assignee_ids', 'label_ids', 'category_ids'])('filter.%s', key => {
    test('allows 501 ids', () => assertSucceeds(setFilter({ [key]: createIds(501) })));
    test('denies 502 ids', () => assertFails(setFilter({ [key]: createIds(502) })));
    test('denies a non-list value', () => assertFails(setFilter({ [key]: 'id-1' })));
  });

  test.each([
    ['4 priorities', { priorities: ['low', 'medium', 'high', 'urgent'] }],
    ['a due kind alone', { due: { kind: 'overdue' } }],
    ['a due range', { due: { kind: 'range', from: '2027-05-01', to: '2027-05-31' } }],
  ])('allows a filter with %s', (_title, changes) => assertSucceeds(setFilter(changes)));

  test.each([
    ['5 priorities', { priorities: ['low', 'medium', 'high', 'urgent', 'low'] }],
    ['a non-map due', { due: 'overdue' }],
    ['an extra due key', { due: { kind: 'range', days: 7 } }],
    ['an extra key', { text: 'brief' }],
  ])('denies a filter with %s', (_title, changes) => assertFails(setFilter(changes)));
});
