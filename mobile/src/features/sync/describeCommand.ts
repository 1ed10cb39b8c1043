import { findCommandDefinition } from '@tidelane/domain/commands/parseCommand';
import type { Command } from '@tidelane/domain/commands/protocol';

interface CommandDescription {
  summary: string;
  typedText: string | undefined;
  taskId: string | undefined;
}

export function describeCommand({ type, payload }: Command): CommandDescription {
  const definition = findCommandDefinition(type);
  return {
    summary: definition?.summary ?? 'Change',
    typedText: definition?.getTypedText?.(payload) || undefined,
    taskId: (payload as { task_id?: string }).task_id,
  };
}
