export const NOTIFICATION_TYPES = [
  'assigned',
  'commented',
  'moved',
  'due_soon',
  'invited',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];
