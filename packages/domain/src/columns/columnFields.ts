import { z } from 'zod';
import { nameSchema } from '../schemas';

const MAX_WIP_LIMIT = 999;
const WIP_LIMIT_MESSAGE = `Enter a whole number from 1 to ${MAX_WIP_LIMIT}`;

export const columnFieldsSchema = z.strictObject({
  name: nameSchema,
  is_done: z.boolean(),
  wip_limit: z
    .int(WIP_LIMIT_MESSAGE)
    .min(1, WIP_LIMIT_MESSAGE)
    .max(MAX_WIP_LIMIT, WIP_LIMIT_MESSAGE)
    .nullable(),
});

export type ColumnFields = z.infer<typeof columnFieldsSchema>;
