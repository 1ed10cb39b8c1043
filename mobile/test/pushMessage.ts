import type { PushMessage } from '../src/services/PushGateway';

export const pushMessage: PushMessage = {
  notificationId: 'notification-1',
  userId: 'user-1',
  type: 'assigned',
  title: 'Ana assigned you a task',
  body: 'Write the launch email',
  link: 'tidelane://tasks/task-1',
};
