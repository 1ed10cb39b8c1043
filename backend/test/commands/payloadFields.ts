// Valid field values that the payloads of the command table share.

export const LABEL_FIELDS = { name: 'Design', color: '#0EA5E9' };

export const PROJECT_FIELDS = { name: 'Rebrand', color: '#0EA5E9', client_name: 'Harbor Coffee' };

export const COLUMN_FIELDS = { name: 'Review', is_done: true, wip_limit: 5 };

export const ENTRY_FIELDS = { day: '2026-03-02', duration_sec: 3600, note: 'Call', billable: true };

export const TASK_FIELDS = {
  title: 'Brief',
  description: 'One page',
  priority: 'high',
  start_date: '2026-03-02',
  due_date: '2026-03-06',
} as const;

const IMPORTED_LABEL = { ...LABEL_FIELDS, name: 'Print' };
const INSTANT = Date.parse('2026-03-02T09:00:00Z');

export const IMPORT_RECORDS = [
  {
    ...TASK_FIELDS,
    kind: 'task',
    position: 1,
    column_index: 0,
    archived: false,
    assignee_ids: [],
    label_names: [IMPORTED_LABEL.name],
    category_name: IMPORTED_LABEL.name,
    frequency: null,
    completed_at: INSTANT,
    plan: null,
  },
  {
    kind: 'subtask',
    task_position: 1,
    position: 1,
    title: 'Proofs',
    done: false,
    items: [{ text: 'Cover', done: true }],
  },
  { kind: 'comment', task_position: 1, position: 1, body: 'Approved', created_at: INSTANT },
];

export const IMPORT_FIELDS = {
  ...PROJECT_FIELDS,
  fingerprint: '7d444840-9dc0-41d1-b245-5ffdce74fad2',
  record_count: IMPORT_RECORDS.length,
  columns: [COLUMN_FIELDS],
  labels: [IMPORTED_LABEL],
  categories: [IMPORTED_LABEL],
};
