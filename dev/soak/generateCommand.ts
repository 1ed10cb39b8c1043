import { getColumnReference } from '@tidelane/domain/columns/requireColumn';
import type { CommandPayload, CommandType } from '@tidelane/domain/commands/registry';
import type { Task } from '@tidelane/domain/model/task';
import type { Tables } from '@tidelane/sync/DocumentStore';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { SeededRandom } from '../data/random';
import { BOARD_GENERATORS } from './boardGenerators';
import { CONTENT_GENERATORS } from './contentGenerators';
import { PayloadSource, PreconditionError } from './PayloadSource';

interface GeneratedCommand {
  type: CommandType;
  payload: CommandPayload<CommandType>;
}

/** Holds each generator as many times as its weight. */
const WEIGHTED_GENERATORS = Object.entries({ ...BOARD_GENERATORS, ...CONTENT_GENERATORS }).flatMap(
  ([type, [weight, generate]]) =>
    range(weight).map(() => ({ type: type as CommandType, generate })),
);

/** Draws a command that fits `tables`. Without an `openedTask`, it creates a task. */
export function generateCommand(
  random: SeededRandom,
  tables: Tables,
  openedTask: Task | undefined,
): GeneratedCommand {
  if (!openedTask) {
    const column = getColumnReference(random.pickItem([...tables.columns.values()]));
    return { type: 'task.create', payload: { ...column, task_id: randomUUID(), title: 'Brief' } };
  }
  const source = new PayloadSource(random, tables, openedTask);
  for (;;) {
    const { type, generate } = random.pickItem(WEIGHTED_GENERATORS);
    try {
      return { type, payload: generate(source) };
    } catch (error) {
      if (!(error instanceof PreconditionError)) throw error;
    }
  }
}
