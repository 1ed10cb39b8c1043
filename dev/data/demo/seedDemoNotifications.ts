import { encodeMention } from '@tidelane/domain/comments/mentions';
import { addNotifications } from '../notifications';
import type { DemoWorkspace } from './DemoWorkspace';

const HOUR_MS = 60 * 60 * 1000;

export async function seedDemoNotifications({
  workspace,
  people: { ana, jo, rui, tomo },
  getTask,
}: DemoWorkspace): Promise<void> {
  const emailTask = getTask('Write launch email sequence');
  const question = `Reads well. ${encodeMention(jo.id)} can you confirm the discount code with the client?`;
  const answer = 'Confirmed: SPRING15, valid for two weeks from launch day.';

  await addNotifications(workspace, ana, [
    {
      type: 'commented',
      actor: jo,
      tasks: [emailTask],
      details: { comment: { body: answer, mention_ids: [] } },
      createdAt: Date.now() - 2 * HOUR_MS,
    },
    {
      type: 'moved',
      actor: tomo,
      tasks: [getTask('Landing page hero and pricing')],
      details: { column_name: 'In Progress' },
      createdAt: Date.now() - 24 * HOUR_MS,
    },
    {
      type: 'assigned',
      actor: rui,
      tasks: [getTask('Booking form copy'), getTask('Send the invoice summary')],
      createdAt: Date.now() - 75 * HOUR_MS,
    },
  ]);
  await addNotifications(workspace, jo, [
    {
      type: 'commented',
      actor: ana,
      tasks: [emailTask],
      details: { comment: { body: question, mention_ids: [jo.id] } },
      createdAt: Date.now() - 26 * HOUR_MS,
    },
  ]);
}
