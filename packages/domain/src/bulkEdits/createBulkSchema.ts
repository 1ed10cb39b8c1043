import { z } from 'zod';
import { LIMITS } from '../limits';

/** The list of a bulk command, with one `itemSchema` per task. */
export function createBulkSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .min(1, 'Select at least one task')
    .max(LIMITS.tasksPerCommand, `A change can have at most ${LIMITS.tasksPerCommand} tasks`);
}
