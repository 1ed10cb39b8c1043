import type { FeatureModule } from '../commands/definitions';
import {
  acceptEntryCommand,
  createEntryCommand,
  deleteEntryCommand,
  updateEntryCommand,
} from './entryCommands';
import { stopOrphanedTimers } from './stopOrphanedTimers';
import { startTimerCommand, stopTimerCommand } from './timerCommands';

export const timeModule = {
  commands: {
    'timer.start': startTimerCommand,
    'timer.stop': stopTimerCommand,
    'time_entry.create': createEntryCommand,
    'time_entry.update': updateEntryCommand,
    'time_entry.accept': acceptEntryCommand,
    'time_entry.delete': deleteEntryCommand,
  },
  reactions: [stopOrphanedTimers],
} satisfies FeatureModule;
