import { insertAttachment } from '@tidelane/domain/attachments/insertAttachment';
import { encodeMention } from '@tidelane/domain/comments/mentions';
import type { PlanAnswers } from '@tidelane/domain/plans/planAnswers';
import { getTaskReference, requireTask } from '@tidelane/domain/tasks/requireTask';
import { addComments, addPlan, addSubtasks, type TestSubtask } from '../taskContent';
import { DEMO_FILES } from './demoFiles';
import type { DemoWorkspace } from './DemoWorkspace';

const HOUR_MS = 60 * 60 * 1000;

const SUBTASKS_BY_TASK_TITLE: Record<string, TestSubtask[]> = {
  'Write launch email sequence': [
    { title: 'Teaser email', done: true },
    { title: 'Launch-day email', items: { 'Subject lines': true, Proofread: false } },
    { title: 'Last-call email' },
    { title: 'Audience list', done: true },
    { title: 'Sender setup', done: true },
  ],
  'Landing page hero and pricing': [
    { title: 'Hero layout', done: true },
    { title: 'Choose the photo', done: true },
    { title: 'Pricing table', items: { 'Confirm the prices': false, 'Add the bundle': false } },
    { title: 'Check on a small phone' },
  ],
  'Storyboard the 15-second teaser video': [
    { title: 'Script' },
    { title: 'Six frames' },
    { title: 'Music options' },
  ],
  'Press release draft': [
    { title: "Get the founder's quote", done: true },
    { title: 'First draft' },
  ],
};

/** When and Who come from each task. */
const ANSWERS_BY_TASK_TITLE: Record<string, Partial<PlanAnswers>> = {
  'Write launch email sequence': {
    what: 'A three-email launch sequence',
    why: 'Email brought a third of orders at the last launch',
    where: 'Newsletter and loyalty lists',
    how: 'Draft, client review, test two subject lines, then schedule',
    how_much: { amount: '1500.00', currency: 'BRL' },
  },
  'Get budget sign-off for paid ads': {
    what: 'Four weeks of search and social ads',
    why: 'Reach people nearby who are not on the mailing list',
    how_much: { amount: '4200.00', currency: 'USD' },
  },
  'Book the photographer': {
    what: 'A half-day shoot of the spring menu',
    where: 'The harbor shop, before it opens',
    how_much: { amount: '650.00', currency: 'USD' },
  },
};

export async function seedDemoTaskContent(demo: DemoWorkspace): Promise<void> {
  const { workspace, getTask } = demo;
  for (const [title, subtasks] of Object.entries(SUBTASKS_BY_TASK_TITLE)) {
    await addSubtasks(workspace, getTask(title), subtasks);
  }
  for (const [title, answers] of Object.entries(ANSWERS_BY_TASK_TITLE)) {
    const task = getTask(title);
    await addPlan(workspace, task, {
      ...answers,
      when: task.due_date,
      who_id: task.assignee_ids.at(-1) ?? null,
    });
  }
  await seedComments(demo);
  await seedAttachments(demo);
}

async function seedComments({ workspace, people, getTask }: DemoWorkspace): Promise<void> {
  const { ana, jo, rui } = people;
  await addComments(workspace, getTask('Write launch email sequence'), [
    {
      author_id: rui.id,
      body: 'The teaser is ready to read: https://example.com/harbor/teaser',
      created_at: Date.now() - 50 * HOUR_MS,
    },
    {
      author_id: ana.id,
      body: `Reads well. ${encodeMention(jo.id)} can you confirm the discount code with the client?`,
      mention_ids: [jo.id],
      created_at: Date.now() - 26 * HOUR_MS,
    },
    {
      author_id: jo.id,
      body: 'Confirmed: SPRING15, valid for two weeks from launch day.',
      created_at: Date.now() - 2 * HOUR_MS,
    },
  ]);
}

async function seedAttachments({ workspace, people, getTask }: DemoWorkspace): Promise<void> {
  await workspace.seed(context => {
    for (const { attachmentId, taskTitle, name, mime, text } of DEMO_FILES) {
      const task = requireTask(context, getTaskReference(getTask(taskTitle)));
      insertAttachment(context, task, attachmentId, {
        file_name: name,
        mime,
        size_bytes: text.length,
      });
    }
  }, people.jo);
}
