import { addDays, getLocalDay, isWeekend, listDays } from '@tidelane/domain/days';
import { SeededRandom } from '../random';
import { addRunningTimer, addTimeEntries, type TestEntry } from '../timeEntries';
import type { DemoWorkspace } from './DemoWorkspace';

const HISTORY_DAY_COUNT = 45;
const MINUTE_MS = 60_000;

// prettier-ignore
const TASK_TITLES_BY_PERSON = [
  ['ana', ['Write launch email sequence', 'Landing page hero and pricing', 'Booking form copy', "Approve next month's post ideas"]],
  ['jo', ['Migrate the blog', 'Loyalty card artwork', 'Schedule the week of posts', 'Audience research']],
  ['rui', ['Write launch email sequence', 'Menu board copy', 'Treatment pages copy']],
  ['tomo', ['Product photo retouching', 'Edit the workshop reel', 'Home page design']],
] as const;

const ENTRY_DETAILS: Pick<TestEntry, 'note' | 'billable'>[] = [
  {},
  {},
  {},
  {},
  { note: 'First pass' },
  { note: 'Changes after the client call' },
  { note: 'Internal review', billable: false },
];

/** Adds six weeks of time, one entry to review and two running timers. */
export async function seedDemoTime({ workspace, people, getTask }: DemoWorkspace): Promise<void> {
  const random = new SeededRandom('demo time');
  const now = Date.now();
  const today = getLocalDay(now);
  const workdays = listDays({ from: addDays(today, -HISTORY_DAY_COUNT), to: today }).filter(
    day => day === today || !isWeekend(day),
  );

  const entries = workdays.flatMap(day =>
    TASK_TITLES_BY_PERSON.flatMap(([person, titles]) =>
      titles
        .filter(() => random.nextFraction() < 0.6)
        .map((title): TestEntry => ({
          ...random.pickItem(ENTRY_DETAILS),
          task: getTask(title),
          user: people[person],
          day,
          minutes: 5 * random.nextInteger(6, 40),
        })),
    ),
  );
  const flaggedEntry = {
    task: getTask('Edit the workshop reel'),
    user: people.tomo,
    day: addDays(today, -9),
    minutes: 14 * 60 + 20,
  };

  await addTimeEntries(workspace, [...entries, flaggedEntry]);
  await addRunningTimer(
    workspace,
    people.tomo,
    getTask('Product photo retouching'),
    now - 18 * MINUTE_MS,
  );
  await addRunningTimer(workspace, people.jo, getTask('Migrate the blog'), now - 75 * MINUTE_MS);
}
