import { createVocabulary } from '../vocabulary';

/** The task fields that a column can fill, as the import screen and the CSV export name them. */
export const FIELD_LABELS = {
  title: 'Title',
  description: 'Description',
  status: 'Status',
  priority: 'Priority',
  assignees: 'Assignees',
  labels: 'Labels',
  category: 'Category',
  start: 'Start',
  deadline: 'Deadline',
  completed: 'Completed',
  archived: 'Archived',
  repeats: 'Repeats',
  subtasks: 'Subtasks',
  what: 'What',
  why: 'Why',
  where: 'Where',
  when: 'When',
  who: 'Who',
  how: 'How',
  howMuch: 'How much',
  comment: 'Comment',
} as const;

export type Field = keyof typeof FIELD_LABELS;

export const FIELDS = Object.keys(FIELD_LABELS) as Field[];

/** `extra` keeps a column's values in the description, and `skip` leaves them out. */
export type ColumnRole = Field | 'extra' | 'skip';

export const DATE_FIELDS: ColumnRole[] = ['start', 'deadline', 'when', 'completed'];

/** The fields that combine the values of several columns. */
export const LIST_FIELDS: ColumnRole[] = [
  'description',
  'assignees',
  'labels',
  'subtasks',
  'comment',
];

/** Where several headers of a table name the same field, the one listed first wins. */
const findHeaderTerm = createVocabulary<Field>({
  title: `title, task name, task title, card name, summary, task, título, nome da tarefa, tarefa,
    resumo, nombre de la tarea, nombre de tarea, tarea, resumen, name, nome, nombre, content, subject,
    action item, action, activity, atividade, ação, assunto, actividad, acción, asunto, tasks,
    tarefas, tareas, atividades, actividades, ações, acciones, deliverable, item`,
  description: `description, task description, card description, notes, note, details, descrição,
    notas, detalhes, observações, observação, obs, descripción, detalles, observaciones`,
  status: `section/column, seção/coluna, sección/columna, status, situação, estado, estatus, state,
    column, list, list name, section, stage, coluna, lista, seção, etapa, fase, columna, sección`,
  priority: 'priority, prioridade, prioridad',
  assignees: `assignees, assignee, assignee email, assigned to, assigned, owner, owners, responsible,
    members, responsável, responsáveis, e-mail do responsável, atribuído a, responsable,
    responsables, asignado, asignado a, persona asignada, encargado`,
  labels: 'labels, label, tags, tag, etiquetas, etiqueta, rótulos, marcadores',
  category: `category, categoria, issue type, work type, type, tipo, tipo de item, tipo de incidencia`,
  start: `start, start date, starts, begin, início, data de início, data início, data inicial,
    fecha de inicio, fecha inicio`,
  deadline: `deadline, due date, due, due on, prazo, prazo final, data de entrega, data limite,
    data de vencimento, vencimento, fecha límite, fecha de entrega, fecha de vencimiento,
    vencimiento, plazo, end date, end, finish, target date, entrega, término, data de término,
    data final, fim, fecha de fin, fecha fin, fin, date, data, fecha`,
  completed: `completed, completed at, completed on, resolved, done, concluído, concluída,
    concluído em, concluída em, resolvido, feito, completado, completada, resuelta, hecho`,
  archived: 'archived, arquivado, arquivada, archivado, archivada',
  repeats: 'repeats, recurrence, repetição, recorrência, repetición',
  subtasks: 'subtasks, checklist, subtarefas, subtareas',
  what: 'what, o quê, o que fazer, o que será feito, qué',
  why: 'why, por quê',
  where: 'where, onde, dónde',
  when: 'when, quando, cuándo',
  who: 'who, quem, quién',
  how: 'how, como',
  howMuch: `how much, quanto, quanto custa, cuánto, cuánto cuesta, cost, budget, custo, orçamento,
    costo, coste, presupuesto`,
  comment: 'comment, comments, comentário, comentários',
});

/** Also tries each part of a header such as "What (O quê)" or "Custom field (Start date)". */
export function findField(header: string): ReturnType<typeof findHeaderTerm> {
  return [header, ...header.split(/[()\n]| [-/] /)].map(findHeaderTerm).find(Boolean);
}
