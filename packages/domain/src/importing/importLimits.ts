import { formatFileSize } from '../attachments/formatFileSize';
import { Refusal } from '../commands/Refusal';
import { LIMITS } from '../limits';

export function requireImportableSize(byteCount: number): void {
  if (byteCount <= LIMITS.importBytes) return;
  const limit = formatFileSize(LIMITS.importBytes, '.');
  throw new Refusal('limit', `This file is larger than ${limit}. Split it and import each part.`);
}

export function requireImportableTaskCount(taskCount: number): void {
  if (taskCount <= LIMITS.importTasks) return;
  const limit = LIMITS.importTasks.toLocaleString('en-US');
  throw new Refusal(
    'limit',
    `An import can have at most ${limit} tasks. Split these and import each part.`,
  );
}
