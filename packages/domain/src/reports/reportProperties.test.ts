import { randomUUID } from 'node:crypto';
import { groupBy, sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { MemoryWorkspace } from '../../../../dev/data/MemoryWorkspace';
import { Refusal } from '../commands/Refusal';
import { addDays, getLocalDay, isDayInRange, listDays } from '../days';
import { getInitialColumnId } from '../projects/insertProject';
import { computeReport } from './computeReport';
import { createReportRequest } from './reportProtocol';

const HOUR_MS = 3_600_000;
const FIRST_DAY = '2027-03-24';
const USER_IDS = ['ana', 'jo', 'rui'];
const CLIENT_NAMES = ['Harbor', 'harbor', 'Fern', ''];

const dayArbitrary = fc.nat(16).map(offset => addDays(FIRST_DAY, offset));

/** Each command type with its weight and the builder of its payload. */
const STEP_TYPES = {
  'time_entry.create': [12, ({ task, fields }) => ({ ...task, ...fields, entry_id: randomUUID() })],
  'time_entry.update': [4, ({ entry, fields }) => ({ ...entry, ...fields })],
  'time_entry.delete': [2, ({ entry }) => entry],
  'timer.start': [8, ({ task }) => ({ ...task, entry_id: randomUUID(), utc_offset_min: -180 })],
  'timer.stop': [6, ({ entry }) => entry],
  'task.move': [
    10,
    ({ task, columnIndex }) => ({
      ...task,
      column_id: getInitialColumnId(task.project_id, columnIndex),
    }),
  ],
  'task.set_archived': [2, ({ task }) => ({ ...task, archived: true })],
  'task.delete': [1, ({ task }) => task],
  'project.set_archived': [1, ({ task }) => ({ project_id: task.project_id, archived: true })],
  'project.delete': [1, ({ task }) => ({ project_id: task.project_id })],
  'member.remove': [1, () => ({ user_id: 'rui' })],
};

const stepArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(STEP_TYPES).map(([type, [weight]]) => ({
      weight,
      arbitrary: fc.constant(type),
    })),
  ),
  userId: fc.constantFrom(...USER_IDS),
  targetIndex: fc.nat(1000),
  columnIndex: fc.constantFrom(1, 2),
  elapsedMs: fc.nat(14 * HOUR_MS),
  delayMs: fc.constantFrom(0, 20 * HOUR_MS),
  fields: fc.record({
    day: dayArbitrary,
    duration_sec: fc.integer({ min: 60, max: 86_400 }),
    note: fc.constant(''),
    billable: fc.boolean(),
  }),
});

const selectionArbitrary = fc.record({
  from: dayArbitrary,
  extraDayCount: fc.nat(12),
  projectIndex: fc.option(fc.nat(CLIENT_NAMES.length - 1), { freq: 2 }),
  client_name: fc.option(fc.constantFrom(...CLIENT_NAMES), { freq: 2 }),
  member_id: fc.option(fc.constantFrom(...USER_IDS), { freq: 2 }),
});

function runSteps(steps) {
  const workspace = new MemoryWorkspace(Date.parse(FIRST_DAY));
  USER_IDS.slice(1).forEach(id => workspace.addMember(id, 'member'));
  const tasks = CLIENT_NAMES.map(name => workspace.addProject(name)).flatMap(projectId => [
    workspace.addTask(projectId),
    workspace.addTask(projectId, { assignee_ids: ['jo'], due_date: addDays(FIRST_DAY, 8) }),
    workspace.addTask(projectId, { assignee_ids: ['ana', 'rui'], due_date: FIRST_DAY }),
  ]);

  for (const step of steps) {
    const entries = workspace.listDocuments('time_entries');
    const { project_id, id } = entries[step.targetIndex % entries.length] ?? {};
    const [, createPayload] = STEP_TYPES[step.type];
    const payload = createPayload({
      ...step,
      task: tasks[step.targetIndex % tasks.length],
      entry: { project_id, entry_id: id },
    });
    workspace.now += step.elapsedMs;
    try {
      workspace.execute(step.type, payload, {
        userId: step.userId,
        issuedAt: workspace.now - step.delayMs,
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return workspace;
}

function sumEntries(entries) {
  return {
    total_sec: sumBy(entries, entry => entry.duration_sec),
    billable_sec: sumBy(entries, entry => (entry.billable ? entry.duration_sec : 0)),
  };
}

function sumEntriesBy(entries, getKey) {
  const groups = Object.entries(groupBy(entries, getKey)).map(([key, group]) => ({
    key,
    ...sumEntries(group),
  }));
  return sortBy(groups, [group => -group.total_sec, 'key']).filter(group => group.total_sec > 0);
}

/** Computes every figure from the entries and tasks themselves, without `time_totals`. */
function computeExpectedReport(workspace, { period, previous_period, today, filter }) {
  const getProject = document =>
    workspace.listDocuments('projects').find(({ id }) => id === document.project_id);
  const getClient = document => getProject(document).client_name ?? '';
  const hasMember = userIds => filter.member_id === null || userIds.includes(filter.member_id);
  const listSelected = collection =>
    workspace
      .listDocuments(collection)
      .filter(document => !getProject(document).deleted)
      .filter(document => filter.project_id === null || document.project_id === filter.project_id)
      .filter(
        document =>
          filter.client_name === null ||
          getClient(document).toLowerCase() === filter.client_name.toLowerCase(),
      );
  const listEntries = range =>
    listSelected('time_entries').filter(
      entry => isDayInRange(entry.day, range) && hasMember([entry.user_id]),
    );
  const listCompleted = range =>
    listSelected('tasks').filter(
      task =>
        task.completed_at &&
        isDayInRange(getLocalDay(task.completed_at), range) &&
        hasMember(task.completed_by_ids),
    );

  const entries = listEntries(period);
  const credits = USER_IDS.filter(id => hasMember([id])).map(user_id => ({
    user_id,
    count: listCompleted(period).filter(task => task.completed_by_ids.includes(user_id)).length,
  }));
  return {
    time: sumEntries(entries),
    previous_time: sumEntries(listEntries(previous_period)),
    time_by_day: listDays(period).map(key => ({
      key,
      ...sumEntries(entries.filter(({ day }) => day === key)),
    })),
    time_by_member: sumEntriesBy(entries, entry => entry.user_id),
    time_by_project: sumEntriesBy(entries, entry => entry.project_id),
    time_by_client: sumEntriesBy(entries, getClient),
    completed_count: listCompleted(period).length,
    previous_completed_count: listCompleted(previous_period).length,
    completed_by_member: sortBy(credits, [({ count }) => -count]).filter(({ count }) => count > 0),
    overdue_count: listSelected('tasks')
      .filter(task => !task.completed_at && !task.archived && !getProject(task).archived)
      .filter(task => task.due_date && task.due_date < today && hasMember(task.assignee_ids))
      .length,
  };
}

test('every report figure equals a plain sum after any sequence of commands', () => {
  const property = fc.property(
    fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
    fc.array(selectionArbitrary, { minLength: 10, maxLength: 10 }),
    (steps, selections) => {
      const workspace = runSteps(steps);
      const [projects, totals, tasks] = ['projects', 'time_totals', 'tasks'].map(collection =>
        workspace.listDocuments(collection),
      );

      for (const { from, extraDayCount, projectIndex, ...filterFields } of selections) {
        const filter = { ...filterFields, project_id: projects[projectIndex]?.id ?? null };
        const range = { from, to: addDays(from, extraDayCount) };
        const request = createReportRequest(workspace.id, { range, filter }, from);
        expect(computeReport(request, { projects, totals, tasks })).toEqual(
          computeExpectedReport(workspace, request),
        );
      }
    },
  );
  fc.assert(property, { seed: 8, numRuns: 25, unbiased: true });
});
