import { deriveId } from '@tidelane/domain/commands/deriveId';
import { decodeSnapshot } from '@tidelane/domain/data/codec';
import { matchesQuery } from '@tidelane/domain/data/query';
import type { Transaction } from '@tidelane/domain/data/Transaction';
import { queryAssignableMembers } from '@tidelane/domain/members/memberQueries';
import type { Day, Instant } from '@tidelane/domain/model/base';
import type { Task } from '@tidelane/domain/model/task';
import { queryTasksDueIn } from '@tidelane/domain/notifications/notificationQueries';
import { notifyMembers, type TaskEvent } from '@tidelane/domain/notifications/notifyMembers';
import { getSoloMemberId } from '@tidelane/domain/team/soloMember';
import { compact, uniq } from 'es-toolkit';
import { buildQuery } from '../firestore/buildQuery';
import { fetchDocuments } from '../firestore/fetchDocuments';
import { runDomainTransaction } from '../firestore/runDomainTransaction';
import { getReminderRange, isReminderDue } from './reminderTime';

const PAGE_SIZE = 100;

/** Also the key of its notification. `id` is the same for one task and deadline. */
interface Reminder {
  id: string;
  user_id: string;
  task: Task;
  dueDate: Day;
}

/** The result of `getSoloMemberId`, by workspace id. */
type SoloMemberIds = Map<string, string | null>;

/** Sends each reminder that is due at `now` and has not been sent. */
export async function sendDueReminders(now: Instant): Promise<void> {
  const query = buildQuery({ ...queryTasksDueIn(getReminderRange(now)), limit: PAGE_SIZE });
  let page = await query.get();
  while (!page.empty) {
    const tasks = page.docs.map(decodeSnapshot<'tasks'>);
    const soloMemberIds = await fetchSoloMemberIds(tasks.filter(isUnassigned));
    const reminders = tasks.flatMap(task => listReminders(task, soloMemberIds));
    await runDomainTransaction(transaction => {
      const dueReminders = filterDueReminders(transaction, reminders, now);
      const events = filterCurrentReminders(transaction, dueReminders).map(convertToEvent);
      notifyMembers(transaction, events, now);
    });
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

function isUnassigned(task: Task): boolean {
  return task.assignee_ids.length === 0;
}

async function fetchSoloMemberIds(tasks: Task[]): Promise<SoloMemberIds> {
  const workspaceIds = uniq(tasks.map(task => task.workspace_id));
  const entries = workspaceIds.map(async workspaceId => {
    const members = await fetchDocuments({ ...queryAssignableMembers(workspaceId), limit: 2 });
    return [workspaceId, getSoloMemberId(members)] as const;
  });
  return new Map(await Promise.all(entries));
}

function listReminders(task: Task, soloMemberIds: SoloMemberIds): Reminder[] {
  const { workspace_id, project_id, due_date: dueDate } = task;
  if (!dueDate) return [];
  const id = deriveId(task.id, `due_soon/${workspace_id}/${project_id}/${dueDate}`);
  const userIds = isUnassigned(task)
    ? compact([soloMemberIds.get(workspace_id)])
    : task.assignee_ids;
  return userIds.map(user_id => ({ id, user_id, task, dueDate }));
}

function filterDueReminders(
  transaction: Transaction,
  reminders: Reminder[],
  now: Instant,
): Reminder[] {
  const notifications = transaction.getMany('notifications', reminders);
  const unsentReminders = reminders.filter((_, index) => !notifications[index]);
  const users = transaction.getMany(
    'users',
    unsentReminders.map(({ user_id }) => ({ id: user_id })),
  );
  const projects = transaction.getMany(
    'projects',
    unsentReminders.map(({ task }) => ({ workspace_id: task.workspace_id, id: task.project_id })),
  );
  return unsentReminders.filter(({ dueDate }, index) => {
    const user = users[index];
    const project = projects[index];
    if (!user || !project || project.archived || project.deleted) return false;
    return isReminderDue(dueDate, user.time_zone, now);
  });
}

/** The page was read outside `transaction`, so a task may have been deleted or changed since. */
function filterCurrentReminders(transaction: Transaction, reminders: Reminder[]): Reminder[] {
  const tasks = transaction.getMany(
    'tasks',
    reminders.map(({ task }) => task),
  );
  return reminders.filter(({ dueDate }, index) => {
    const task = tasks[index];
    return task && matchesQuery(task, queryTasksDueIn({ from: dueDate, to: dueDate }));
  });
}

function convertToEvent({ id, user_id, task, dueDate }: Reminder): TaskEvent {
  return {
    notificationId: id,
    type: 'due_soon',
    workspaceId: task.workspace_id,
    recipientId: user_id,
    actorId: null,
    tasks: [task],
    details: { due_date: dueDate },
  };
}
