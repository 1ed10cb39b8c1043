import { compact } from 'es-toolkit';
import { defineCommand, type FeatureModule } from '../commands/definitions';
import { Refusal } from '../commands/Refusal';
import { requireTask, taskReferenceSchema } from '../tasks/requireTask';
import { getPlanFields, insertPlan } from './insertPlan';
import { countAnswers, getPlanAnswers, planAnswersSchema } from './planAnswers';

/** `answers` holds only the changed answers, so concurrent edits of different answers all persist. */
const updatePlan = defineCommand({
  schema: taskReferenceSchema.extend({ answers: planAnswersSchema.partial() }),
  permission: 'edit_tasks',
  summary: 'Edit a 5W2H plan',
  getTypedText: ({ answers: { what, why, where, how } }) =>
    compact([what, why, where, how]).join('\n\n') || undefined,
  apply(context, payload): void {
    const { transaction, workspaceId } = context;
    const task = requireTask(context, payload);
    const { who_id } = payload.answers;
    if (who_id && !transaction.get('members', { workspace_id: workspaceId, id: who_id })) {
      throw new Refusal('not_found', 'Who must be a member of this workspace');
    }

    const storedPlan = transaction.get('plans', task) ?? insertPlan(context, task, {});
    const answers = { ...getPlanAnswers(storedPlan), ...payload.answers };
    if (countAnswers(answers) === 0) transaction.delete('plans', storedPlan);
    else transaction.update('plans', storedPlan, getPlanFields(answers));
  },
});

export const plansModule = { commands: { 'plan.update': updatePlan } } satisfies FeatureModule;
