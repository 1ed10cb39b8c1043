import { compact, pick, uniq, uniqBy } from 'es-toolkit';
import { getLabelNameKey } from '../../labels/labelFields';
import { LIMITS } from '../../limits';
import type { Day } from '../../model/base';
import { hasPermission } from '../../permissions';
import { countAnswers, type PlanAnswers } from '../../plans/planAnswers';
import { findDateError } from '../../tasks/taskFields';
import type {
  ExtraValue,
  ImportNote,
  SourceComment,
  SourceLabel,
  SourceTask,
} from '../SourceBoard';
import type { MemberMatcher } from './createMemberMatcher';
import type { FittedColumns } from './fitColumns';
import { fitSubtasks } from './fitSubtasks';
import { fitText, joinLines, shortenText, splitText } from './fitText';
import type { DraftTask } from './ImportDraft';
import type { LabelRegistry } from './LabelRegistry';

const UNTITLED = 'Untitled task';
const EXCERPT_LENGTH = 60;
const REPLACEMENT_CHARACTER = '\uFFFD';

interface FitContext {
  columns: FittedColumns;
  labels: LabelRegistry;
  categories: LabelRegistry;
  findMember: MemberMatcher;
}

/**
 * Matches `source` to the workspace and fits it to `LIMITS`. A value that is left over goes to the
 * description, and a description that is too long continues in comments.
 */
export function fitTask(
  source: SourceTask,
  context: FitContext,
): { task: DraftTask; notes: ImportNote[] } {
  const extras = [...source.extras];
  const fields = {
    ...pick(source, ['priority', 'due_date', 'archived', 'frequency', 'completed_at']),
    title: fitText('Title', joinLines(source.title), LIMITS.titleLength, extras) || UNTITLED,
    column_index: context.columns.findIndex(source.columnKey, extras),
    start_date: fitStartDate(source, extras),
    assignee_ids: matchPeople('Assignee', source.people, context.findMember, extras),
    label_names: fitLabels(source.labels, context.labels, extras),
    category_name: source.category
      ? context.categories.registerLabel({ name: source.category }, extras)
      : null,
    plan: fitPlan(source, context.findMember, extras),
    subtasks: fitSubtasks(source.subtasks, extras),
  };
  const extraLines = extras.map(({ name, value }) => `${name}: ${value}`);
  const fullDescription = compact([source.description, extraLines.join('\n')]).join('\n\n');
  const [description = '', ...overflow] = splitText(fullDescription, LIMITS.descriptionLength);
  const comments = [...source.comments, { body: overflow.join(''), created_at: null }].flatMap(
    splitComment,
  );

  const messages = compact([
    source.title === '' && `There is no title, so the task is named “${UNTITLED}”.`,
    ...extras.map(describeProblem),
    overflow.length > 0 && 'The description is too long, so it continues in the comments.',
    (source.title + fullDescription).includes(REPLACEMENT_CHARACTER) &&
      'Some letters could not be read. Save the file as “CSV UTF-8” or .xlsx to keep them.',
  ]);
  return {
    task: { ...fields, description, comments },
    notes: messages.map(message => ({ location: source.location, message })),
  };
}

function describeProblem({ name, value, problem }: ExtraValue): string | undefined {
  return (
    problem &&
    `${name} “${shortenText(joinLines(value), EXCERPT_LENGTH)}” ${problem}. It is kept in the description.`
  );
}

function splitComment({ body, created_at }: SourceComment): SourceComment[] {
  return splitText(body, LIMITS.textLength)
    .filter(part => part.trim() !== '')
    .map(part => ({ body: part, created_at }));
}

function fitStartDate(source: SourceTask, extras: ExtraValue[]): Day | null {
  if (!source.start_date || !findDateError(source)) return source.start_date;
  extras.push({ name: 'Start', value: source.start_date, problem: 'is after the deadline' });
  return null;
}

function matchPeople(
  name: string,
  people: string[],
  findMember: MemberMatcher,
  extras: ExtraValue[],
): string[] {
  const userIds = new Set<string>();
  for (const value of uniq(people)) {
    const member = findMember(value);
    if (!member) {
      extras.push({
        name,
        value,
        problem: 'matches no member (to assign someone, import after they join)',
      });
    } else if (!hasPermission(member.role, 'edit_tasks')) {
      extras.push({ name, value, problem: 'is a viewer and cannot be assigned' });
    } else if (userIds.size === LIMITS.assigneesPerTask) {
      extras.push({
        name,
        value,
        problem: `is beyond a task’s ${LIMITS.assigneesPerTask} assignees`,
      });
    } else {
      userIds.add(member.id);
    }
  }
  return [...userIds];
}

function fitLabels(labels: SourceLabel[], registry: LabelRegistry, extras: ExtraValue[]): string[] {
  const distinctLabels = uniqBy(labels, label => getLabelNameKey(label.name));
  for (const { name } of distinctLabels.slice(LIMITS.labelsPerTask)) {
    extras.push({
      name: 'Label',
      value: name,
      problem: `is beyond a task’s ${LIMITS.labelsPerTask} labels`,
    });
  }
  const names = distinctLabels
    .slice(0, LIMITS.labelsPerTask)
    .map(label => registry.registerLabel(label, extras));
  return uniq(compact(names));
}

function fitPlan(
  { plan, planOwner }: SourceTask,
  findMember: MemberMatcher,
  extras: ExtraValue[],
): PlanAnswers | null {
  const answers = {
    what: fitText('What', plan.what, LIMITS.textLength, extras),
    why: fitText('Why', plan.why, LIMITS.textLength, extras),
    where: fitText('Where', plan.where, LIMITS.textLength, extras),
    when: plan.when,
    who_id: matchPeople('Who', compact([planOwner]), findMember, extras)[0] ?? null,
    how: fitText('How', plan.how, LIMITS.textLength, extras),
    how_much: plan.how_much,
  };
  return countAnswers(answers) > 0 ? answers : null;
}
