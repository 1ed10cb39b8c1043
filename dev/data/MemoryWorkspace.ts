import { applyJobStep } from '@tidelane/domain/commands/applyJobStep';
import { randomUUID } from 'node:crypto';
import { applyCommand } from '@tidelane/domain/commands/applyCommand';
import type { WriteContext } from '@tidelane/domain/commands/context';
import { parseCommand } from '@tidelane/domain/commands/parseCommand';
import type { CommandPayload, CommandType } from '@tidelane/domain/commands/registry';
import { getDocumentPath } from '@tidelane/domain/data/paths';
import { evaluateQuery } from '@tidelane/domain/data/query';
import { Transaction, type DocumentReader } from '@tidelane/domain/data/Transaction';
import { applyWrite } from '@tidelane/domain/data/write';
import { addMember } from '@tidelane/domain/members/addMember';
import type { Instant } from '@tidelane/domain/model/base';
import type { Collection, Documents } from '@tidelane/domain/model/collections';
import type { Role } from '@tidelane/domain/model/member';
import { getInitialColumnId } from '@tidelane/domain/projects/insertProject';
import type { TaskReference } from '@tidelane/domain/tasks/requireTask';
import { insertWorkspace } from '@tidelane/domain/workspaces/insertWorkspace';
import { requireWorkspace } from '@tidelane/domain/workspaces/requireWorkspace';

type Database = Map<Collection, Map<string, object>>;

export function getMemoryEmail(userId: string): string {
  return `${userId}@tidelane.test`;
}

/** Runs commands as the server does, in memory and on a settable clock. */
export class MemoryWorkspace {
  readonly id = randomUUID();

  private readonly reader: DocumentReader = {
    getMany: (collection, keys) =>
      keys.map(key => this.getTable(collection).get(getDocumentPath(collection, key))),
    query: query => evaluateQuery(this.listDocuments(query.collection), query),
  };

  /** Workspaces that share a `database` share their users. */
  constructor(
    public now: Instant,
    readonly database: Database = new Map(),
    private readonly adminId = 'ana',
  ) {
    this.runSeed(adminId, context => insertWorkspace(context, 'Northlight Studio'));
  }

  execute<Type extends CommandType>(
    type: Type,
    payload: CommandPayload<Type>,
    { userId = this.adminId, issuedAt = this.now } = {},
  ): void {
    const command = { id: randomUUID(), type, workspace_id: this.id, issued_at: issuedAt, payload };
    const account = { id: userId, email: getMemoryEmail(userId), isEmailVerified: true };
    const environment = { reader: this.reader, account, now: this.now, isServer: true };
    this.commitTransaction(applyCommand(parseCommand(command), environment).transaction);
  }

  /** Runs every job to completion. Until this call, jobs stay queued. */
  finishJobs(): void {
    for (const job of this.getTable('jobs').values()) {
      let hasMoreSteps = true;
      while (hasMoreSteps) {
        const transaction = new Transaction(this.reader, this.now);
        hasMoreSteps = applyJobStep(transaction, job.id, this.now);
        this.commitTransaction(transaction);
      }
    }
  }

  addMember(userId: string, role: Role): void {
    this.runSeed(userId, context => addMember(context, requireWorkspace(context), role));
  }

  addProject(clientName = ''): string {
    const project_id = randomUUID();
    this.execute('project.create', {
      project_id,
      name: 'Project',
      color: '#04B6B1',
      client_name: clientName,
    });
    return project_id;
  }

  addTask(projectId: string, fields: Partial<CommandPayload<'task.create'>> = {}): TaskReference {
    const reference = { project_id: projectId, task_id: randomUUID() };
    this.execute('task.create', {
      title: 'Task',
      column_id: getInitialColumnId(projectId, 0),
      ...fields,
      ...reference,
    });
    return reference;
  }

  /** Lists `collection` across the whole database, in the order of creation. */
  listDocuments<C extends Collection>(collection: C): Documents[C][] {
    return [...this.getTable(collection).values()];
  }

  /** Runs domain logic as `actorId` without a command, its checks or its reactions. */
  runSeed(actorId: string, logic: (context: WriteContext) => unknown): void {
    this.execute(
      'profile.create',
      { display_name: actorId, avatar_url: null, time_zone: 'UTC' },
      { userId: actorId },
    );
    const transaction = new Transaction(this.reader, this.now);
    logic({ transaction, actorId, now: this.now, operationId: randomUUID(), workspaceId: this.id });
    this.commitTransaction(transaction);
  }

  private commitTransaction(transaction: Transaction): void {
    for (const write of transaction.listWrites()) {
      const table = this.getTable(write.collection);
      const path = getDocumentPath(write.collection, write.key);
      const document = applyWrite(table.get(path), write);
      if (document) table.set(path, { ...document, updated_at: this.now });
      else table.delete(path);
    }
  }

  private getTable<C extends Collection>(collection: C): Map<string, Documents[C]> {
    if (!this.database.has(collection)) this.database.set(collection, new Map());
    return this.database.get(collection) as Map<string, Documents[C]>;
  }
}
