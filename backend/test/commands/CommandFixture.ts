import { getInvitationId, sendInvitations } from '@tidelane/domain/members/invitations';
import { WORKSPACE_COLLECTIONS } from '@tidelane/domain/model/collections';
import type { Role } from '@tidelane/domain/model/member';
import { getInitialColumnId } from '@tidelane/domain/projects/insertProject';
import { getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { randomUUID } from 'node:crypto';
import { getMemoryEmail, MemoryWorkspace } from '../../../dev/data/MemoryWorkspace';
import { ENTRY_FIELDS, IMPORT_FIELDS } from './payloadFields';

/**
 * A workspace that `actorId` owns, with a second admin, built in memory by real commands.
 * Each `add*` method returns a payload reference.
 */
export class CommandFixture {
  readonly colleagueId = randomUUID();
  readonly workspace: MemoryWorkspace;
  readonly project: { project_id: string };
  readonly task: { project_id: string; task_id: string };

  constructor(private readonly actorId: string) {
    this.workspace = new MemoryWorkspace(Date.now(), new Map(), actorId);
    this.workspace.addMember(this.colleagueId, 'admin');
    this.project = { project_id: this.workspace.addProject() };
    this.task = this.workspace.addTask(this.project.project_id);
  }

  getColumn(index: number) {
    return { ...this.project, column_id: getInitialColumnId(this.project.project_id, index) };
  }

  getEditBase() {
    return getEditBase(this.workspace.listDocuments('tasks')[0]!);
  }

  hasDocument(id: unknown) {
    return WORKSPACE_COLLECTIONS.concat('invitations').some(collection =>
      this.workspace.listDocuments(collection).some(document => document.id === id),
    );
  }

  addLabel(type: 'label.create' | 'category.create' = 'label.create') {
    const id = randomUUID();
    this.workspace.execute(type, { id, name: id, color: '#8B5CF6' });
    return { id };
  }

  addCategory() {
    return this.addLabel('category.create');
  }

  addSubtask() {
    const reference = { ...this.task, subtask_id: randomUUID() };
    this.workspace.execute('subtask.create', { ...reference, title: 'Outline' });
    return reference;
  }

  addItem(subtask = this.addSubtask()) {
    const reference = { ...subtask, item_id: randomUUID() };
    this.workspace.execute('checklist_item.create', { ...reference, text: 'Intro' });
    return reference;
  }

  addComment() {
    const reference = { ...this.task, comment_id: randomUUID() };
    this.workspace.execute('comment.create', { ...reference, body: 'Ready' });
    return reference;
  }

  buildAttachment() {
    const attachment_id = randomUUID();
    const storage_key = `${this.workspace.id}/${this.task.task_id}/${attachment_id}`;
    const file = { file_name: 'Brief.pdf', mime: 'application/pdf', size_bytes: 1024 };
    return { ...this.task, ...file, attachment_id, storage_key };
  }

  addAttachment() {
    const payload = this.buildAttachment();
    this.workspace.execute('attachment.create', payload);
    return { ...this.task, attachment_id: payload.attachment_id };
  }

  addEntry(fields = {}) {
    const reference = { ...this.project, entry_id: randomUUID() };
    this.workspace.execute('time_entry.create', {
      ...this.task,
      ...reference,
      ...ENTRY_FIELDS,
      ...fields,
    });
    return reference;
  }

  addTimer() {
    const reference = { ...this.project, entry_id: randomUUID() };
    this.workspace.execute('timer.start', { ...this.task, ...reference, utc_offset_min: 0 });
    return reference;
  }

  addImport() {
    const reference = { project_id: randomUUID() };
    this.workspace.execute('import.start', { ...IMPORT_FIELDS, ...reference });
    return reference;
  }

  /** The invitation is addressed to the actor. */
  addInvitation() {
    const email = getMemoryEmail(this.actorId);
    this.workspace.runSeed(this.colleagueId, context =>
      sendInvitations(context, [email], 'member'),
    );
    return { invitation_id: getInvitationId(this.workspace.id, email) };
  }

  /** The actor remains the author of all content, so that only the role can cause a refusal. */
  setActorRole(role: Role | 'outsider') {
    const user_id = this.actorId;
    if (role === 'outsider') this.workspace.execute('member.remove', { user_id });
    else this.workspace.execute('member.set_role', { user_id, role });
  }
}
