import type { FeatureModule } from '../commands/definitions';
import { copySourceContent, copyTaskContentJob } from '../copying/copySourceContent';
import { createItem, deleteItem, moveItem, renameItem, setItemDone } from './itemCommands';
import {
  createSubtask,
  deleteSubtask,
  moveSubtask,
  renameSubtask,
  setSubtaskDone,
} from './subtaskCommands';
import { updateSubtaskCounts } from './updateSubtaskCounts';

export const subtasksModule = {
  commands: {
    'subtask.create': createSubtask,
    'subtask.rename': renameSubtask,
    'subtask.move': moveSubtask,
    'subtask.set_done': setSubtaskDone,
    'subtask.delete': deleteSubtask,
    'checklist_item.create': createItem,
    'checklist_item.rename': renameItem,
    'checklist_item.move': moveItem,
    'checklist_item.set_done': setItemDone,
    'checklist_item.delete': deleteItem,
  },
  reactions: [copySourceContent, updateSubtaskCounts],
  jobs: [copyTaskContentJob],
} satisfies FeatureModule;
