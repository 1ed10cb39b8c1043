// Valid documents under users/{uid} for the `owner` actor.
import { serverTimestamp } from 'firebase/firestore';
import { USER_IDS, WORKSPACE_ID } from './rulesEnvironment';

export const PROFILE = {
  id: USER_IDS.owner,
  email: 'owner@example.com',
  display_name: 'Ana Souza',
  avatar_url: 'https://example.com/ana.png',
  time_zone: 'America/Sao_Paulo',
  created_at: serverTimestamp(),
};

export const PREF = { user_id: USER_IDS.owner, type: 'assigned', enabled: true };

export const PUSH_TOKEN = {
  user_id: USER_IDS.owner,
  token: 'device-token',
  platform: 'ios',
  updated_at: serverTimestamp(),
};

export const VIEW = {
  id: 'view-1',
  user_id: USER_IDS.owner,
  workspace_id: WORKSPACE_ID,
  project_id: 'project-1',
  name: 'Urgent work',
  filter: { assignee_ids: [], label_ids: [], category_ids: [], priorities: ['urgent'], due: null },
};

export const NOTIFICATION = {
  user_id: USER_IDS.owner,
  type: 'assigned',
  payload: { task_title: 'Draft the brief' },
  read: false,
};
