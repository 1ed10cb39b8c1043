import type { FeatureModule } from '../commands/definitions';
import { notifyOfComments } from './notifyOfComments';
import { notifyOfAssignments, notifyOfMoves } from './notifyOfTaskChanges';

export const notificationsModule = {
  commands: {},
  serverReactions: [notifyOfAssignments, notifyOfMoves, notifyOfComments],
} satisfies FeatureModule;
