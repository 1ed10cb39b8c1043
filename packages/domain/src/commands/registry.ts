import type { z } from 'zod';
import { accountModule } from '../account/module';
import { attachmentsModule } from '../attachments/module';
import { bulkEditsModule } from '../bulkEdits/module';
import { columnsModule } from '../columns/module';
import { commentsModule } from '../comments/module';
import { importingModule } from '../importing/module';
import { labelsModule } from '../labels/module';
import { membersModule } from '../members/module';
import { notificationsModule } from '../notifications/module';
import { plansModule } from '../plans/module';
import { profileModule } from '../profile/module';
import { projectsModule } from '../projects/module';
import { recurrenceModule } from '../recurrence/module';
import { subtasksModule } from '../subtasks/module';
import { taskEditsModule } from '../taskEdits/module';
import { tasksModule } from '../tasks/module';
import { timeModule } from '../time/module';
import { workspacesModule } from '../workspaces/module';
import type { FeatureModule } from './definitions';

/** Reactions run in this order, and each observes the writes of those before it. */
const MODULES: FeatureModule[] = [
  workspacesModule,
  projectsModule,
  profileModule,
  columnsModule,
  tasksModule,
  taskEditsModule,
  labelsModule,
  membersModule,
  recurrenceModule,
  subtasksModule,
  commentsModule,
  attachmentsModule,
  plansModule,
  timeModule,
  notificationsModule,
  accountModule,
  importingModule,
  bulkEditsModule,
];

export const COMMANDS = {
  ...workspacesModule.commands,
  ...projectsModule.commands,
  ...profileModule.commands,
  ...columnsModule.commands,
  ...tasksModule.commands,
  ...taskEditsModule.commands,
  ...labelsModule.commands,
  ...membersModule.commands,
  ...recurrenceModule.commands,
  ...subtasksModule.commands,
  ...commentsModule.commands,
  ...attachmentsModule.commands,
  ...plansModule.commands,
  ...timeModule.commands,
  ...notificationsModule.commands,
  ...accountModule.commands,
  ...importingModule.commands,
  ...bulkEditsModule.commands,
};

export const REACTIONS = MODULES.flatMap(module => module.reactions ?? []);

export const SERVER_REACTIONS = MODULES.flatMap(module => module.serverReactions ?? []);

export const JOBS = MODULES.flatMap(module => module.jobs ?? []);

export type CommandType = keyof typeof COMMANDS;

export type CommandPayload<Type extends CommandType> = z.input<(typeof COMMANDS)[Type]['schema']>;

export type CommandResult<Type extends CommandType> = ReturnType<(typeof COMMANDS)[Type]['apply']>;
