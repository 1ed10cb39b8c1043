import { z } from 'zod';
import type { WriteContext } from '../commands/context';
import { defineCommand, type CommandDefinition, type FeatureModule } from '../commands/definitions';
import { requireUnusedId, requireWithinLimit } from '../commands/guards';
import { enqueueJob } from '../commands/jobs';
import { Refusal } from '../commands/Refusal';
import { queryByWorkspace } from '../data/scopeQueries';
import type { Label, LabelCollection } from '../model/label';
import { idSchema } from '../schemas';
import { findNameError, labelFieldsSchema } from './labelFields';
import { LABEL_KINDS } from './labelKinds';
import { removeFromTasksJob } from './removeFromTasksJob';

const createSchema = labelFieldsSchema.extend({ id: idSchema });
const updateSchema = labelFieldsSchema.partial().extend({ id: idSchema });
const deleteSchema = z.strictObject({ id: idSchema });

function defineCreateCommand(
  collection: LabelCollection,
): CommandDefinition<typeof createSchema, void> {
  const { noun, maxCount } = LABEL_KINDS[collection];
  return defineCommand({
    schema: createSchema,
    permission: 'manage_labels',
    summary: `Create a ${noun}`,
    getTypedText: payload => payload.name,
    apply(context, payload): void {
      const fields = { ...payload, workspace_id: context.workspaceId };
      const otherLabels = listOtherLabels(context, collection, payload.id);
      requireUnusedId(context, collection, fields);
      requireWithinLimit(otherLabels.length + 1, maxCount, 'A workspace', collection);
      requireUniqueName(collection, otherLabels, payload.name);
      context.transaction.create(collection, fields);
    },
  });
}

function defineUpdateCommand(
  collection: LabelCollection,
): CommandDefinition<typeof updateSchema, void> {
  return defineCommand({
    schema: updateSchema,
    permission: 'manage_labels',
    summary: `Edit a ${LABEL_KINDS[collection].noun}`,
    getTypedText: payload => payload.name,
    apply(context, { id, name, color }): void {
      const label = requireLabel(context, collection, id);
      if (name) requireUniqueName(collection, listOtherLabels(context, collection, id), name);
      context.transaction.update(collection, label, { name, color });
    },
  });
}

/** Deletes the document first, so that no task can add its id while the job removes that id. */
function defineDeleteCommand(
  collection: LabelCollection,
): CommandDefinition<typeof deleteSchema, void> {
  return defineCommand({
    schema: deleteSchema,
    permission: 'manage_labels',
    summary: `Delete a ${LABEL_KINDS[collection].noun}`,
    apply(context, { id }): void {
      const label = requireLabel(context, collection, id);
      context.transaction.delete(collection, label);
      enqueueJob(context, removeFromTasksJob, { collection, id, name: label.name });
    },
  });
}

function requireLabel(context: WriteContext, collection: LabelCollection, id: string): Label {
  const label = context.transaction.get(collection, { workspace_id: context.workspaceId, id });
  if (!label) throw new Refusal('not_found', `That ${LABEL_KINDS[collection].noun} was deleted`);
  return label;
}

function listOtherLabels(context: WriteContext, collection: LabelCollection, id: string): Label[] {
  const labels = context.transaction.query(queryByWorkspace(collection, context.workspaceId));
  return labels.filter(label => label.id !== id);
}

function requireUniqueName(collection: LabelCollection, otherLabels: Label[], name: string): void {
  const nameError = findNameError(collection, otherLabels, name);
  if (nameError) throw new Refusal('invalid', nameError);
}

export const labelsModule = {
  commands: {
    'label.create': defineCreateCommand('labels'),
    'label.update': defineUpdateCommand('labels'),
    'label.delete': defineDeleteCommand('labels'),
    'category.create': defineCreateCommand('categories'),
    'category.update': defineUpdateCommand('categories'),
    'category.delete': defineDeleteCommand('categories'),
  },
  jobs: [removeFromTasksJob],
} satisfies FeatureModule;
