import type { Activity } from './activity';
import type { Attachment } from './attachment';
import type { Column } from './column';
import type { Comment } from './comment';
import type { Job } from './job';
import type { Category, Label } from './label';
import type { Invitation, Member } from './member';
import type { Notification, NotificationPref, PushToken } from './notification';
import type { Plan } from './plan';
import type { Project } from './project';
import type { Receipt } from './receipt';
import type { SavedView } from './savedView';
import type { ChecklistItem, Subtask } from './subtask';
import type { Task } from './task';
import type { TimeEntry, TimerState, TimeTotal } from './timeEntry';
import type { User } from './user';
import type { Workspace } from './workspace';

/** The document type of each Firestore collection. */
export interface Documents {
  users: User;
  workspaces: Workspace;
  invitations: Invitation;
  jobs: Job;
  prefs: NotificationPref;
  push_tokens: PushToken;
  views: SavedView;
  notifications: Notification;
  receipts: Receipt;
  state: TimerState;
  members: Member;
  labels: Label;
  categories: Category;
  projects: Project;
  columns: Column;
  tasks: Task;
  subtasks: Subtask;
  checklist_items: ChecklistItem;
  comments: Comment;
  attachments: Attachment;
  plans: Plan;
  time_entries: TimeEntry;
  time_totals: TimeTotal;
  activity: Activity;
}

export type Collection = keyof Documents;

export type ParentKind = 'root' | 'user' | 'workspace' | 'project';

export const COLLECTION_PARENTS: Record<Collection, ParentKind> = {
  users: 'root',
  workspaces: 'root',
  invitations: 'root',
  jobs: 'root',
  prefs: 'user',
  push_tokens: 'user',
  views: 'user',
  notifications: 'user',
  receipts: 'user',
  state: 'user',
  members: 'workspace',
  labels: 'workspace',
  categories: 'workspace',
  projects: 'workspace',
  columns: 'project',
  tasks: 'project',
  subtasks: 'project',
  checklist_items: 'project',
  comments: 'project',
  attachments: 'project',
  plans: 'project',
  time_entries: 'project',
  time_totals: 'project',
  activity: 'project',
};

export const COLLECTIONS = Object.keys(COLLECTION_PARENTS) as Collection[];

export const PROJECT_COLLECTIONS = COLLECTIONS.filter(
  collection => COLLECTION_PARENTS[collection] === 'project',
);

/** Every collection below a workspace, those below its projects included. */
export const WORKSPACE_COLLECTIONS = [
  ...PROJECT_COLLECTIONS,
  ...COLLECTIONS.filter(collection => COLLECTION_PARENTS[collection] === 'workspace'),
];

/** What users add to a task, and what is deleted with it. Logged time outlives its task. */
export const TASK_CONTENT_COLLECTIONS = [
  'subtasks',
  'checklist_items',
  'comments',
  'attachments',
  'plans',
] as const;
