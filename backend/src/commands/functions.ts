import { batchRequestSchema } from '@tidelane/domain/commands/protocol';
import { defineCallable } from '../defineCallable';
import { executeBatch } from './executeBatch';

export const executeCommands = defineCallable(batchRequestSchema, executeBatch, {
  memory: '512MiB',
  timeoutSeconds: 60,
});
