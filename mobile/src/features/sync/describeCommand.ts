import { findCommandDefinition } from '@tidelane/domain/commands/parseCommand';
import type { Command } from '@tidelane/domain/commands/protocol';

interface CommandDescription {
  summary: string;
  typedText: string | undefined;
  taskId: string | undefined;
}

export function describeCommand({ type, payload, issued_at }: Command): CommandDescription {
  const definition = findCommandDefinition(type);
  return {
    summary: definition?.summary ?? 'Change',
    typedText: definition?.getTypedText?.(payload, issued_at) || undefined,
    taskId: (payload as { task_id?: string }).task_id,
  };
}
