import { batchRequestSchema } from '@tidelane/domain/commands/protocol';
import { defineInt } from 'firebase-functions/params';
import { defineCallable } from '../defineCallable';
import { executeBatch } from './executeBatch';

const minInstances = defineInt('COMMAND_MIN_INSTANCES', {
  default: 1,
  description:
    'Warm instances of executeCommands. With 0, a cold start can delay a change by seconds.',
});

export const executeCommands = defineCallable(batchRequestSchema, executeBatch, {
  minInstances,
  memory: '512MiB',
  timeoutSeconds: 60,
});
