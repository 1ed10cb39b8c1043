import type { FeatureModule } from '../commands/definitions';
import { notifyOfComments } from './notifyOfComments';
import { notifyOfAssignments, notifyOfMoves } from './notifyOfTaskChanges';
import { purgeMemberNotificationsJob } from './purgeNotifications';

export const notificationsModule = {
  commands: {},
  serverReactions: [notifyOfAssignments, notifyOfMoves, notifyOfComments],
  jobs: [purgeMemberNotificationsJob],
} satisfies FeatureModule;
