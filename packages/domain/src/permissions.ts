import type { Role } from './model/member';

const ROLES_BY_PERMISSION = {
  read: ['admin', 'member', 'viewer'],
  edit_tasks: ['admin', 'member'],
  /** Deleting other users' comments and attachments, and changing their time entries. */
  moderate: ['admin'],
  manage_columns: ['admin'],
  manage_labels: ['admin'],
  manage_members: ['admin'],
  manage_projects: ['admin'],
  manage_workspace: ['admin'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

/** `role` is undefined for a user who is not a member. */
export function hasPermission(role: Role | undefined, permission: Permission): boolean {
  return ROLES_BY_PERMISSION[permission].some(allowedRole => allowedRole === role);
}
