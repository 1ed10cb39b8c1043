import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { Refusal } from '../../commands/Refusal';
import { requireImportableTaskCount } from '../importLimits';

// Trello's format has changed over the years, so nearly every field may be missing or null.
const textSchema = z.string().trim().catch('');
const flagSchema = z.boolean().catch(false);
const numberSchema = z.coerce.number().catch(0);

function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .nullish()
    .transform(items => items ?? []);
}

const labelSchema = z.object({ id: textSchema, name: textSchema, color: textSchema });

const memberSchema = z.object({ id: textSchema, fullName: textSchema, username: textSchema });

const checklistSchema = z.object({
  id: textSchema,
  idCard: textSchema,
  name: textSchema,
  pos: numberSchema,
  checkItems: createListSchema(
    z.object({ name: textSchema, state: textSchema, pos: numberSchema }),
  ),
});

const actionSchema = z.object({
  type: textSchema,
  date: textSchema,
  memberCreator: memberSchema.nullish(),
  data: z.object({ text: textSchema, card: z.object({ id: textSchema }).nullish() }).nullish(),
});

const customValueSchema = z.record(z.string(), z.coerce.string()).catch({});

const customFieldSchema = z.object({
  id: textSchema,
  name: textSchema,
  options: createListSchema(z.object({ id: textSchema, value: customValueSchema })),
});

const cardSchema = z.object({
  id: textSchema,
  idList: textSchema,
  name: textSchema,
  desc: textSchema,
  pos: numberSchema,
  closed: flagSchema,
  start: textSchema,
  due: textSchema,
  dueComplete: flagSchema,
  dateLastActivity: textSchema,
  idMembers: createListSchema(textSchema),
  idLabels: createListSchema(textSchema),
  idChecklists: createListSchema(textSchema),
  labels: createListSchema(labelSchema),
  attachments: createListSchema(z.object({ name: textSchema, url: textSchema })),
  customFieldItems: createListSchema(
    z.object({ idCustomField: textSchema, idValue: textSchema, value: customValueSchema }),
  ),
  badges: z.object({ comments: numberSchema }).nullish(),
});

const exportSchema = z.object({
  name: textSchema,
  lists: z.array(
    z.object({ id: z.string(), name: textSchema, pos: numberSchema, closed: flagSchema }),
  ),
  cards: z.array(cardSchema),
  labels: createListSchema(labelSchema),
  members: createListSchema(memberSchema),
  checklists: createListSchema(checklistSchema),
  actions: createListSchema(actionSchema),
  customFields: createListSchema(customFieldSchema),
});

export type TrelloExport = z.output<typeof exportSchema>;
export type TrelloCard = z.output<typeof cardSchema>;
export type TrelloLabel = z.output<typeof labelSchema>;
export type TrelloMember = z.output<typeof memberSchema>;

/** Throws a `Refusal` unless `json` is the export of a Trello board that has cards. */
export function parseTrelloExport(json: string): TrelloExport {
  const [syntaxError, value] = attempt<unknown, Error>(() => JSON.parse(json));
  if (syntaxError) {
    throw new Refusal(
      'invalid',
      'This JSON is damaged or cut short. Export the board from Trello again.',
    );
  }
  const { data: board } = exportSchema.safeParse(value);
  if (!board) {
    throw new Refusal(
      'invalid',
      'This JSON is not a Trello board export: it has no lists and cards.',
    );
  }
  if (board.cards.length === 0) throw new Refusal('invalid', 'This Trello board has no cards.');
  requireImportableTaskCount(board.cards.length);
  return board;
}
