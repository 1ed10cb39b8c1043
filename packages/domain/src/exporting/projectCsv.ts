import { capitalize, compact, groupBy, keyBy, range, sortBy } from 'es-toolkit';
import { groupTasksByColumn } from '../columns/groupTasksByColumn';
import { formatCommentBody } from '../comments/mentions';
import { formatCsv } from '../csv';
import { getLocalDay } from '../days';
import { formatSubtasks } from '../importing/subtaskText';
import { disambiguateDecimal, escapeCellText, formatCellList } from '../importing/table/cellText';
import { DATE_FIELDS, FIELD_LABELS, FIELDS, type Field } from '../importing/table/fields';
import type { Column } from '../model/column';
import type { Comment } from '../model/comment';
import type { Label } from '../model/label';
import type { Member } from '../model/member';
import type { Plan } from '../model/plan';
import type { ChecklistItem, Subtask } from '../model/subtask';
import type { Task } from '../model/task';
import { comparePositions } from '../ordering';
import { getPlanAnswers, type Money } from '../plans/planAnswers';
import { FREQUENCY_LABELS } from '../recurrence/frequencyLabels';

interface ProjectContent {
  columns: Column[];
  tasks: Task[];
  subtasks: Subtask[];
  items: ChecklistItem[];
  comments: Comment[];
  plans: Plan[];
}

export interface WorkspaceLookups {
  members: ReadonlyMap<string, Member>;
  labels: ReadonlyMap<string, Label>;
  categories: ReadonlyMap<string, Label>;
  getUserName(userId: string): string;
}

/** Comments follow these, one in each further column. */
type SingleField = Exclude<Field, 'comment'>;

const SINGLE_FIELDS = FIELDS.filter(field => field !== 'comment');

/** Returns a row for each task, archived ones included, in board order. The import reads it back. */
export function formatProjectCsv(content: ProjectContent, lookups: WorkspaceLookups): string {
  const tasksByColumn = groupTasksByColumn(
    content.tasks.filter(task => !task.deleted),
    new Map(content.columns.map(column => [column.id, column])),
  );
  const plansByTask = keyBy(content.plans, plan => plan.task_id);
  const commentsByTask = groupBy(
    sortBy(content.comments, ['created_at']),
    comment => comment.task_id,
  );
  const commentCount = Object.values(commentsByTask).reduce(
    (count, { length }) => Math.max(count, length),
    0,
  );
  const formatTaskSubtasks = createSubtaskFormatter(content);

  function formatRow(task: Task, column: Column): string[] {
    const values: Record<SingleField, string | null> = {
      ...formatTaskFields(task, lookups),
      ...formatPlanFields(plansByTask[task.id], lookups),
      status: column.name,
      subtasks: formatTaskSubtasks(task),
    };
    return [
      ...SINGLE_FIELDS.map(field => {
        const text = values[field] ?? '';
        return DATE_FIELDS.includes(field) ? text : escapeCellText(text);
      }),
      ...range(commentCount).map(index =>
        escapeCellText(formatComment(commentsByTask[task.id]?.[index], lookups)),
      ),
    ];
  }

  return formatCsv(
    [
      ...SINGLE_FIELDS.map(field => FIELD_LABELS[field]),
      ...range(commentCount).map(() => FIELD_LABELS.comment),
    ],
    [...content.columns]
      .sort(comparePositions)
      .flatMap(column => (tasksByColumn.get(column.id) ?? []).map(task => formatRow(task, column))),
  );
}

type PlanField = 'what' | 'why' | 'where' | 'when' | 'who' | 'how' | 'howMuch';

function formatTaskFields(
  task: Task,
  lookups: WorkspaceLookups,
): Record<Exclude<SingleField, PlanField | 'status' | 'subtasks'>, string | null> {
  return {
    title: task.title,
    description: task.description,
    priority: capitalize(task.priority),
    assignees: formatCellList(task.assignee_ids.map(id => formatPerson(id, lookups))),
    labels: formatCellList(compact(task.label_ids.map(id => lookups.labels.get(id)?.name))),
    category: lookups.categories.get(task.category_id ?? '')?.name ?? null,
    start: task.start_date,
    deadline: task.due_date,
    completed: task.completed_at === null ? null : getLocalDay(task.completed_at),
    archived: task.archived ? 'Yes' : null,
    repeats: task.recurrence && FREQUENCY_LABELS[task.recurrence.frequency],
  };
}

function formatPlanFields(
  plan: Plan | undefined,
  lookups: WorkspaceLookups,
): Record<PlanField, string | null> {
  const { who_id, how_much, ...answers } = getPlanAnswers(plan);
  return {
    ...answers,
    who: who_id && formatPerson(who_id, lookups),
    howMuch: how_much && formatAmount(how_much),
  };
}

function formatAmount({ amount, currency }: Money): string {
  return `${currency} ${disambiguateDecimal(amount)}`;
}

function formatPerson(userId: string, { members, getUserName }: WorkspaceLookups): string {
  const email = members.get(userId)?.email;
  return email ? `${getUserName(userId)} <${email}>` : getUserName(userId);
}

function formatComment(comment: Comment | undefined, { getUserName }: WorkspaceLookups): string {
  return comment
    ? `${getUserName(comment.author_id)}: ${formatCommentBody(comment, getUserName)}`
    : '';
}

function createSubtaskFormatter({ subtasks, items }: ProjectContent): (task: Task) => string {
  const subtasksByTask = groupBy([...subtasks].sort(comparePositions), subtask => subtask.task_id);
  const itemsBySubtask = groupBy([...items].sort(comparePositions), item => item.subtask_id);
  return task =>
    formatSubtasks(
      (subtasksByTask[task.id] ?? []).map(subtask => ({
        ...subtask,
        items: itemsBySubtask[subtask.id] ?? [],
      })),
    );
}
