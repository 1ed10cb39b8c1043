import { compact, sortBy, union } from 'es-toolkit';
import type { Instant } from '../../model/base';
import type { ExtraValue, SourceComment, SourceLabel, SourceSubtask } from '../SourceBoard';
import { convertTrelloLabel } from './convertTrelloLabel';
import type { TrelloCard, TrelloExport, TrelloMember } from './parseTrelloExport';

function groupByKey<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}

function getMemberName(member: TrelloMember | null | undefined): string {
  return member?.fullName || member?.username || 'Former Trello member';
}

export function parseTrelloInstant(text: string): Instant | null {
  const instant = /^\d{4}-\d{2}-\d{2}/.test(text) ? Date.parse(text) : NaN;
  return instant > 0 ? instant : null;
}

/** Looks up the parts of a card that the export lists at the level of the board. */
export class TrelloCardContent {
  private readonly checklistsByCardId: Map<string, TrelloExport['checklists']>;
  private readonly checklistsById: Map<string, TrelloExport['checklists']>;
  private readonly commentsByCardId: Map<string, TrelloExport['actions']>;

  constructor(private readonly board: TrelloExport) {
    const comments = board.actions.filter(
      ({ type }) => type === 'commentCard' || type === 'copyCommentCard',
    );
    this.commentsByCardId = groupByKey(comments, comment => comment.data?.card?.id ?? '');
    this.checklistsByCardId = groupByKey(board.checklists, checklist => checklist.idCard);
    this.checklistsById = groupByKey(board.checklists, checklist => checklist.id);
  }

  listPeople(card: TrelloCard): string[] {
    return card.idMembers.map(id =>
      getMemberName(this.board.members.find(member => member.id === id)),
    );
  }

  listLabels(card: TrelloCard): SourceLabel[] {
    const labels =
      card.labels.length > 0
        ? card.labels
        : card.idLabels.map(id => this.board.labels.find(label => label.id === id));
    return compact(labels).map(convertTrelloLabel);
  }

  listSubtasks(card: TrelloCard): SourceSubtask[] {
    const checklists = union(
      this.checklistsByCardId.get(card.id) ?? [],
      card.idChecklists.flatMap(id => this.checklistsById.get(id) ?? []),
    );
    return sortBy(checklists, ['pos']).map(({ name, checkItems }) => {
      const items = sortBy(checkItems, ['pos'])
        .filter(item => item.name !== '')
        .map(item => ({ text: item.name, done: item.state === 'complete' }));
      return {
        title: name || 'Checklist',
        done: items.length > 0 && items.every(item => item.done),
        items,
      };
    });
  }

  listComments(card: TrelloCard): SourceComment[] {
    return sortBy(this.commentsByCardId.get(card.id) ?? [], ['date']).map(comment => ({
      body: `${getMemberName(comment.memberCreator)}: ${comment.data?.text}`,
      created_at: parseTrelloInstant(comment.date),
    }));
  }

  listCustomValues(card: TrelloCard): ExtraValue[] {
    return card.customFieldItems.map(item => {
      const field = this.board.customFields.find(({ id }) => id === item.idCustomField);
      const { value } = field?.options.find(({ id }) => id === item.idValue) ?? item;
      return { name: field?.name || 'Custom field', value: Object.values(value).join(', ') };
    });
  }
}
