import type { Comment } from '../model/comment';
import type { Role } from '../model/member';
import { hasPermission } from '../permissions';

export function canEditComment(comment: Comment, userId: string, role: Role | undefined): boolean {
  return comment.author_id === userId && hasPermission(role, 'edit_tasks');
}

export function canDeleteComment(
  comment: Comment,
  userId: string,
  role: Role | undefined,
): boolean {
  return canEditComment(comment, userId, role) || hasPermission(role, 'moderate');
}
