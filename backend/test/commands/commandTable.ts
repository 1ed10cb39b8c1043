import type { CommandPayload, CommandType } from '@tidelane/domain/commands/registry';
import { END_OF_LIST } from '@tidelane/domain/ordering';
import { randomUUID } from 'node:crypto';
import type { CommandFixture } from './CommandFixture';
import {
  COLUMN_FIELDS,
  ENTRY_FIELDS,
  IMPORT_FIELDS,
  IMPORT_RECORDS,
  LABEL_FIELDS,
  PROJECT_FIELDS,
  TASK_FIELDS,
} from './payloadFields';

const ADMIN = ['admin'];
const ADMIN_MEMBER = ['admin', 'member'];
const ADMIN_MEMBER_VIEWER = ['admin', 'member', 'viewer'];
const SIGNED_IN = ['admin', 'member', 'viewer', 'outsider'];

type CommandTable = {
  [Type in CommandType]: [
    allowedRoles: string[],
    buildPayload: (fixture: CommandFixture) => CommandPayload<Type>,
  ];
};

/** Every command, with the roles that may issue it and a payload that applies. */
export const COMMAND_TABLE: CommandTable = {
  'profile.create': [
    SIGNED_IN,
    () => ({ display_name: 'Pat', avatar_url: null, time_zone: 'UTC' }),
  ],
  'workspace.create': [SIGNED_IN, () => ({ name: 'Studio' })],
  'workspace.rename': [ADMIN, () => ({ name: 'Studio' })],
  'workspace.delete': [ADMIN, () => ({})],

  'member.set_role': [ADMIN, ({ colleagueId }) => ({ user_id: colleagueId, role: 'viewer' })],
  'member.remove': [ADMIN, ({ colleagueId }) => ({ user_id: colleagueId })],
  'member.leave': [ADMIN_MEMBER_VIEWER, () => ({})],
  'invitation.send': [ADMIN, () => ({ emails: ['guest@tidelane.test'], role: 'member' })],
  'invitation.renew': [ADMIN, fixture => fixture.addInvitation()],
  'invitation.revoke': [ADMIN, fixture => fixture.addInvitation()],
  'invitation.accept': [SIGNED_IN, fixture => fixture.addInvitation()],
  'invitation.decline': [SIGNED_IN, fixture => fixture.addInvitation()],

  'project.create': [ADMIN, () => ({ ...PROJECT_FIELDS, project_id: randomUUID() })],
  'project.copy': [
    ADMIN,
    ({ project }) => ({
      ...PROJECT_FIELDS,
      project_id: randomUUID(),
      source_project_id: project.project_id,
      include_tasks: true,
    }),
  ],
  'project.update': [ADMIN, ({ project }) => ({ ...project, ...PROJECT_FIELDS })],
  'project.set_archived': [ADMIN, ({ project }) => ({ ...project, archived: true })],
  'project.delete': [ADMIN, ({ project }) => project],
  'import.start': [ADMIN, () => ({ ...IMPORT_FIELDS, project_id: randomUUID() })],
  'import.add_records': [
    ADMIN,
    fixture => ({ ...fixture.addImport(), offset: 0, records: IMPORT_RECORDS }),
  ],

  'column.create': [
    ADMIN,
    ({ project }) => ({ ...project, ...COLUMN_FIELDS, column_id: randomUUID() }),
  ],
  'column.update': [ADMIN, fixture => ({ ...fixture.getColumn(0), ...COLUMN_FIELDS })],
  'column.move': [ADMIN, fixture => ({ ...fixture.getColumn(0), ...END_OF_LIST })],
  'column.delete': [
    ADMIN,
    fixture => ({ ...fixture.getColumn(0), target_column_id: fixture.getColumn(1).column_id }),
  ],

  'label.create': [ADMIN, () => ({ id: randomUUID(), ...LABEL_FIELDS })],
  'label.update': [ADMIN, fixture => ({ ...fixture.addLabel(), ...LABEL_FIELDS })],
  'label.delete': [ADMIN, fixture => fixture.addLabel()],
  'category.create': [ADMIN, () => ({ id: randomUUID(), ...LABEL_FIELDS })],
  'category.update': [ADMIN, fixture => ({ ...fixture.addCategory(), ...LABEL_FIELDS })],
  'category.delete': [ADMIN, fixture => fixture.addCategory()],

  'task.create': [
    ADMIN_MEMBER,
    fixture => ({
      ...fixture.getColumn(0),
      ...TASK_FIELDS,
      task_id: randomUUID(),
      category_id: fixture.addCategory().id,
      label_ids: [fixture.addLabel().id],
      assignee_ids: [fixture.colleagueId],
    }),
  ],
  'task.update': [
    ADMIN_MEMBER,
    fixture => ({
      ...fixture.getEditBase(),
      changes: { ...TASK_FIELDS, add_label_ids: [fixture.addLabel().id] },
    }),
  ],
  'task.move': [
    ADMIN_MEMBER,
    fixture => ({ ...fixture.task, ...fixture.getColumn(1), ...END_OF_LIST }),
  ],
  'task.move_to_lane': [
    ADMIN_MEMBER,
    fixture => ({
      ...fixture.getEditBase(),
      add_assignee_ids: [fixture.colleagueId],
      remove_assignee_ids: [],
      destination: { column_id: fixture.getColumn(1).column_id, ...END_OF_LIST },
    }),
  ],
  'task.set_recurrence': [
    ADMIN_MEMBER,
    fixture => ({ ...fixture.getEditBase(), frequency: 'weekly' }),
  ],
  'task.set_archived': [ADMIN_MEMBER, ({ task }) => ({ ...task, archived: true })],
  'task.duplicate': [ADMIN_MEMBER, ({ task }) => ({ ...task, new_task_id: randomUUID() })],
  'task.delete': [ADMIN_MEMBER, ({ task }) => task],

  'task.bulk_update': [
    ADMIN_MEMBER,
    ({ task }) => ({ edits: [{ ...task, changes: TASK_FIELDS }] }),
  ],
  'task.bulk_move': [
    ADMIN_MEMBER,
    fixture => ({ ...fixture.getColumn(1), task_ids: [fixture.task.task_id] }),
  ],
  'task.undo_bulk_move': [
    ADMIN_MEMBER,
    fixture => ({
      ...fixture.getColumn(0),
      move_id: randomUUID(),
      origins: [
        { task_id: fixture.task.task_id, column_id: fixture.getColumn(1).column_id, position: 1 },
      ],
    }),
  ],
  'task.bulk_reorder': [
    ADMIN_MEMBER,
    fixture => ({
      ...fixture.getColumn(0),
      positions: [{ task_id: fixture.task.task_id, position: 7 }],
    }),
  ],
  'task.bulk_archive': [
    ADMIN_MEMBER,
    ({ project, task }) => ({ ...project, task_ids: [task.task_id], archived: true }),
  ],

  'subtask.create': [
    ADMIN_MEMBER,
    ({ task }) => ({ ...task, subtask_id: randomUUID(), title: 'Draft' }),
  ],
  'subtask.rename': [ADMIN_MEMBER, fixture => ({ ...fixture.addSubtask(), title: 'Draft' })],
  'subtask.move': [
    ADMIN_MEMBER,
    fixture => {
      const firstSubtask = fixture.addSubtask();
      fixture.addSubtask();
      return { ...firstSubtask, ...END_OF_LIST };
    },
  ],
  'subtask.set_done': [ADMIN_MEMBER, fixture => ({ ...fixture.addSubtask(), done: true })],
  'subtask.delete': [ADMIN_MEMBER, fixture => fixture.addSubtask()],
  'checklist_item.create': [
    ADMIN_MEMBER,
    fixture => ({ ...fixture.addSubtask(), item_id: randomUUID(), text: 'Proof' }),
  ],
  'checklist_item.rename': [ADMIN_MEMBER, fixture => ({ ...fixture.addItem(), text: 'Proof' })],
  'checklist_item.move': [
    ADMIN_MEMBER,
    fixture => {
      const subtask = fixture.addSubtask();
      const firstItem = fixture.addItem(subtask);
      fixture.addItem(subtask);
      return { ...firstItem, ...END_OF_LIST };
    },
  ],
  'checklist_item.set_done': [ADMIN_MEMBER, fixture => ({ ...fixture.addItem(), done: true })],
  'checklist_item.delete': [ADMIN_MEMBER, fixture => fixture.addItem()],

  'comment.create': [
    ADMIN_MEMBER,
    ({ task }) => ({ ...task, comment_id: randomUUID(), body: 'Approved' }),
  ],
  'comment.edit': [ADMIN_MEMBER, fixture => ({ ...fixture.addComment(), body: 'Approved' })],
  'comment.delete': [ADMIN_MEMBER, fixture => fixture.addComment()],
  'attachment.create': [ADMIN_MEMBER, fixture => fixture.buildAttachment()],
  'attachment.delete': [ADMIN_MEMBER, fixture => fixture.addAttachment()],
  'plan.update': [
    ADMIN_MEMBER,
    ({ task, colleagueId }) => ({
      ...task,
      answers: {
        what: 'Shoot',
        why: 'Launch',
        where: 'Studio',
        when: '2026-03-02',
        who_id: colleagueId,
        how: 'Two cameras',
        how_much: { amount: '1500', currency: 'USD' },
      },
    }),
  ],

  'timer.start': [
    ADMIN_MEMBER,
    ({ task }) => ({ ...task, entry_id: randomUUID(), utc_offset_min: 0 }),
  ],
  'timer.stop': [ADMIN_MEMBER, fixture => fixture.addTimer()],
  'time_entry.create': [
    ADMIN_MEMBER,
    ({ task }) => ({ ...task, ...ENTRY_FIELDS, entry_id: randomUUID() }),
  ],
  'time_entry.update': [
    ADMIN_MEMBER,
    fixture => ({ ...fixture.addEntry(), ...ENTRY_FIELDS, note: 'Workshop' }),
  ],
  'time_entry.accept': [ADMIN, fixture => fixture.addEntry({ duration_sec: 13 * 3600 })],
  'time_entry.delete': [ADMIN_MEMBER, fixture => fixture.addEntry()],
};
