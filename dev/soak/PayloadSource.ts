import type { CommandPayload, CommandType } from '@tidelane/domain/commands/registry';
import { addDays } from '@tidelane/domain/days';
import type { Day } from '@tidelane/domain/model/base';
import type { Collection, Documents } from '@tidelane/domain/model/collections';
import type { Column } from '@tidelane/domain/model/column';
import type { Task } from '@tidelane/domain/model/task';
import {
  comparePositions,
  getNeighborsAt,
  type Neighbors,
  type Positioned,
} from '@tidelane/domain/ordering';
import { getTaskReference, type TaskReference } from '@tidelane/domain/tasks/requireTask';
import type { Tables } from '@tidelane/sync/DocumentStore';
import type { SeededRandom } from '../data/random';

type ContentCollection =
  'subtasks' | 'checklist_items' | 'comments' | 'attachments' | 'time_entries';

export type Generators = {
  [Type in CommandType]?: [
    weight: number,
    generate: (source: PayloadSource) => CommandPayload<Type>,
  ];
};

/** Thrown by a generator whose command does not apply to the client's current data. */
export class PreconditionError extends Error {}

export function requirePrecondition(condition: boolean): void {
  if (!condition) throw new PreconditionError();
}

/** Draws payload values from what one client sees while `task` is open. */
export class PayloadSource {
  readonly taskReference: TaskReference;

  constructor(
    readonly random: SeededRandom,
    private readonly tables: Tables,
    readonly task: Task,
  ) {
    this.taskReference = getTaskReference(task);
  }

  listDocuments<C extends Collection>(collection: C): Documents[C][] {
    return [...this.tables[collection].values()];
  }

  listBoardTasks(): Task[] {
    return this.listDocuments('tasks').filter(
      task => task.project_id === this.task.project_id && !task.archived,
    );
  }

  listBoardColumns(): Column[] {
    return this.listDocuments('columns').filter(
      column => column.project_id === this.task.project_id && !column.merge_target_id,
    );
  }

  pickItem<Item>(items: readonly Item[]): Item {
    requirePrecondition(items.length > 0);
    return this.random.pickItem(items);
  }

  pickId(collection: Collection): string {
    return this.pickItem(this.listDocuments(collection)).id;
  }

  /** Picks about one in four of `documents`. */
  pickIds(documents: { id: string }[]): string[] {
    return documents.filter(() => this.random.nextFraction() < 0.25).map(({ id }) => id);
  }

  pickColumn(): { project_id: string; column_id: string } {
    return {
      project_id: this.task.project_id,
      column_id: this.pickItem(this.listBoardColumns()).id,
    };
  }

  pickContent<C extends ContentCollection>(collection: C): Documents[C] {
    return this.pickItem(
      this.listDocuments(collection).filter(document => document.task_id === this.task.id),
    );
  }

  pickNeighbors(siblings: Positioned[]): Neighbors {
    return getNeighborsAt(
      siblings.toSorted(comparePositions),
      this.random.nextInteger(0, siblings.length),
    );
  }

  pickBoolean(): boolean {
    return this.pickItem([true, false]);
  }

  pickText(): string {
    return `Text ${this.random.nextInteger(0, 999_999)}`;
  }

  pickDay(): Day {
    return addDays('2026-03-20', this.random.nextInteger(0, 20));
  }
}
