import type { z } from 'zod';
import { LIMITS } from '../limits';
import type { CommandDefinition } from './definitions';
import type { Command } from './protocol';
import { Refusal } from './Refusal';
import { COMMANDS } from './registry';

const DEFINITIONS_BY_TYPE = new Map<string, CommandDefinition>(Object.entries(COMMANDS));

/** A command whose `payload` has passed the schema of its `definition`. */
export interface ParsedCommand extends Command {
  definition: CommandDefinition;
}

export function findCommandDefinition(type: string): CommandDefinition | undefined {
  return DEFINITIONS_BY_TYPE.get(type);
}

/** Returns `input` as `schema` parses it, or throws a `Refusal` with the first issue's message. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input, {
    error: issue => `The value of "${issue.path?.join('.') || 'request'}" is not valid`,
  });
  if (parsed.success) return parsed.data;
  throw new Refusal('invalid', parsed.error.issues[0]?.message ?? parsed.error.message);
}

/** Throws a `Refusal` for an unknown type, an oversized command or an invalid payload. */
export function parseCommand(command: Command): ParsedCommand {
  const definition = findCommandDefinition(command.type);
  if (!definition) throw new Refusal('invalid', 'This kind of change is not supported');
  const payload = parseInput(definition.schema, command.payload);
  if (JSON.stringify(command).length > LIMITS.batchLength) {
    throw new Refusal('limit', 'This change is too large. Make it in smaller parts.');
  }
  return { ...command, payload, definition };
}
