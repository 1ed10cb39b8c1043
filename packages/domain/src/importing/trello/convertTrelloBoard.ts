import { sortBy } from 'es-toolkit';
import moment from 'moment';
import { formatCount } from '../../formatCount';
import type { Day } from '../../model/base';
import { daySchema } from '../../schemas';
import {
  SOURCE_TASK_DEFAULTS,
  type ExtraValue,
  type ImportNote,
  type SourceBoard,
  type SourceTask,
} from '../SourceBoard';
import { isDoneStatus } from '../vocabulary';
import type { TrelloCard, TrelloExport } from './parseTrelloExport';
import { parseTrelloInstant, TrelloCardContent } from './TrelloCardContent';

type TrelloList = TrelloExport['lists'][number];

/** Makes a column of each open list and a task of each card. An archived list's cards are archived. */
export function convertTrelloBoard(board: TrelloExport): SourceBoard {
  const content = new TrelloCardContent(board);
  const listsById = new Map(board.lists.map(list => [list.id, list]));
  const columns = sortBy(board.lists, ['pos'])
    .filter(list => !list.closed)
    .map(({ id, name }) => ({
      key: id,
      name: name || 'Unnamed list',
      is_done: isDoneStatus(name),
    }));
  const cards = sortBy(board.cards, [card => listsById.get(card.idList)?.pos ?? Infinity, 'pos']);
  return {
    columns: columns.length > 0 ? columns : [{ key: '', name: 'To Do', is_done: false }],
    tasks: cards.map(card => convertCard(card, listsById.get(card.idList), content)),
    notes: cards.flatMap(card => findMissingComments(card, content) ?? []),
  };
}

function getCardLocation(card: TrelloCard): string {
  return `Card “${card.name}”`;
}

function convertCard(
  card: TrelloCard,
  list: TrelloList | undefined,
  content: TrelloCardContent,
): SourceTask {
  const extras: ExtraValue[] = [
    ...content.listCustomValues(card),
    ...card.attachments.map(({ name, url }) => ({
      name: name && name !== url ? name : 'Attachment',
      value: url,
    })),
  ];
  if (list?.closed) extras.push({ name: 'Archived list', value: list.name });
  if (card.dueComplete) extras.push({ name: 'Marked complete in Trello', value: 'Yes' });

  /** Trello stores an instant, and shows its day in the device's time zone. */
  function readDay(name: string, value: string): Day | null {
    if (value === '') return null;
    const { data: day } = daySchema.safeParse(moment(value, moment.ISO_8601).format('YYYY-MM-DD'));
    if (!day) extras.push({ name, value, problem: 'was not understood as a date' });
    return day ?? null;
  }

  return {
    ...SOURCE_TASK_DEFAULTS,
    location: getCardLocation(card),
    title: card.name,
    description: card.desc,
    columnKey: list && !list.closed ? list.id : null,
    archived: card.closed || list?.closed === true,
    start_date: readDay('Start date', card.start),
    due_date: readDay('Due date', card.due),
    completed_at: parseTrelloInstant(card.dateLastActivity),
    people: content.listPeople(card),
    labels: content.listLabels(card),
    subtasks: content.listSubtasks(card),
    comments: content.listComments(card),
    extras,
  };
}

function findMissingComments(card: TrelloCard, content: TrelloCardContent): ImportNote | undefined {
  const missingCount = (card.badges?.comments ?? 0) - content.listComments(card).length;
  if (missingCount <= 0) return undefined;
  return {
    location: getCardLocation(card),
    message: `Trello left ${formatCount(missingCount, 'comment')} out of the file. It exports only a board’s latest 1,000 actions.`,
  };
}
