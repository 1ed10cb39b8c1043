import { addDays, getLocalDay } from '@tidelane/domain/days';
import type { Day } from '@tidelane/domain/model/base';
import type { Label } from '@tidelane/domain/model/label';
import type { Task } from '@tidelane/domain/model/task';
import { DEMO_PEOPLE } from '../demoLogins';
import { createTestAccount, type TestAccountOptions } from '../testAccount';
import { createTestWorkspace, type TestTask } from '../testWorkspace';
import {
  DEMO_CATEGORY_COLORS,
  DEMO_DESCRIPTIONS,
  DEMO_LABEL_COLORS,
  MAIN_DEMO_PROJECT,
  OTHER_DEMO_PROJECTS,
  type DemoTask,
} from './demoContent';
import type { DemoWorkspace } from './DemoWorkspace';
import { seedDemoNotifications } from './seedDemoNotifications';
import { seedDemoRecurrence } from './seedDemoRecurrence';
import { seedDemoTaskContent } from './seedDemoTaskContent';
import { seedDemoTime } from './seedDemoTime';

type GetAccountOptions = (person: string) => TestAccountOptions;

/** Creates the sample agency, dated from today. By default its accounts have unique emails. */
export async function createDemoWorkspace(
  getAccountOptions?: GetAccountOptions,
): Promise<DemoWorkspace> {
  const people = await createPeople(getAccountOptions);
  const workspace = await createTestWorkspace({
    admin: people.ana,
    project: MAIN_DEMO_PROJECT.options,
  });
  for (const person of ['jo', 'rui', 'tomo', 'vera'] as const) {
    await workspace.addAccount(people[person], DEMO_PEOPLE[person].role);
  }
  const labelsAndCategories = await Promise.all([
    ...Object.entries(DEMO_LABEL_COLORS).map(([name, color]) => workspace.addLabel(name, color)),
    ...Object.entries(DEMO_CATEGORY_COLORS).map(([name, color]) =>
      workspace.addCategory(name, color),
    ),
  ]);

  const convertTasks = (demoTasks: DemoTask[]): TestTask[] =>
    demoTasks.map(task => convertTask(task, people, labelsAndCategories));
  const tasks = await workspace.addTasks(convertTasks(MAIN_DEMO_PROJECT.tasks));
  for (const project of OTHER_DEMO_PROJECTS) {
    tasks.push(
      ...(await workspace.addTasks(
        convertTasks(project.tasks),
        await workspace.addProject(project.options),
      )),
    );
  }

  const demo = { workspace, people, getTask: (title: string): Task => findTask(tasks, title) };
  for (const seedFeature of [
    seedDemoRecurrence,
    seedDemoTaskContent,
    seedDemoTime,
    seedDemoNotifications,
  ]) {
    await seedFeature(demo);
  }
  return demo;
}

async function createPeople(
  getAccountOptions?: GetAccountOptions,
): Promise<DemoWorkspace['people']> {
  const entries = Object.entries(DEMO_PEOPLE).map(async ([person, { name }]) => [
    person,
    await createTestAccount({ name, ...getAccountOptions?.(person) }),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

function convertTask(
  demoTask: DemoTask,
  people: DemoWorkspace['people'],
  labelsAndCategories: Label[],
): TestTask {
  const [column, title, priority, assignees, labels, days, category] = demoTask;
  const findId = (name?: string): string | undefined =>
    labelsAndCategories.find(label => label.name === name)?.id;
  return {
    column,
    title,
    priority,
    description: DEMO_DESCRIPTIONS[title] ?? '',
    assignee_ids: assignees.map(person => people[person].id),
    label_ids: labels.flatMap(name => findId(name) ?? []),
    category_id: findId(category) ?? null,
    start_date: getDayFromToday(days.at(-2)),
    due_date: getDayFromToday(days.at(-1)),
  };
}

function getDayFromToday(dayOffset: number | undefined): Day | null {
  return dayOffset === undefined ? null : addDays(getLocalDay(Date.now()), dayOffset);
}

function findTask(tasks: Task[], title: string): Task {
  const task = tasks.find(candidate => candidate.title === title);
  if (!task) throw new Error(`The demo has no task titled "${title}"`);
  return task;
}
