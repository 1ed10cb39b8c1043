import { v4 as createUuid } from 'uuid';
import { queryColumns } from '../src/columns/columnQueries';
import { groupTasksByColumn } from '../src/columns/groupTasksByColumn';
import { applyCommand } from '../src/commands/applyCommand';
import { parseCommand } from '../src/commands/parseCommand';
import { JOBS } from '../src/commands/registry';
import { evaluateQuery } from '../src/data/query';
import { Transaction } from '../src/data/Transaction';
import { applyWrite } from '../src/data/write';
import { COLLECTIONS } from '../src/model/collections';
import { comparePositions } from '../src/ordering';
import { insertProject } from '../src/projects/insertProject';
import { resolveDestination } from '../src/tasks/destinations';
import { insertTask } from '../src/tasks/insertTask';
import { insertWorkspace } from '../src/workspaces/insertWorkspace';

const ADMIN = { id: 'ana', email: 'ana@tidelane.test', isEmailVerified: true };

/** One project whose commands and jobs run in memory. The column named Done is its done column. */
export class MemoryBoard {
  workspaceId = createUuid();
  projectId = createUuid();
  now = 1000;
  tables = Object.fromEntries(COLLECTIONS.map(collection => [collection, new Map()]));
  reader = {
    getMany: (collection, keys) => keys.map(key => this.tables[collection].get(key.id)),
    query: query => evaluateQuery(this.tables[query.collection].values(), query),
  };

  constructor(columnNames = ['To Do', 'Review', 'Done']) {
    const columns = columnNames.map(name => ({ name, is_done: name === 'Done', wip_limit: null }));
    this.runLogic(context => {
      context.transaction.create('users', { ...ADMIN, display_name: 'Ana' });
      insertWorkspace(context, 'Studio');
      insertProject(
        context,
        this.projectId,
        { name: 'Launch', color: '#04B6B1', client_name: '' },
        columns,
      );
    });
  }

  /** Fills an empty column, in order. Each of `tasks` is a title or a task's fields. */
  seedTasks(columnName, tasks) {
    const column = this.getColumn(columnName);
    this.runLogic(context =>
      tasks.forEach((task, index) => {
        const fields = typeof task === 'string' ? { title: task } : task;
        insertTask(context, column, { id: createUuid(), position: index + 1, ...fields });
      }),
    );
  }

  /** Returns the command's id. */
  execute(type, payload) {
    const command = parseCommand({
      id: createUuid(),
      type,
      workspace_id: this.workspaceId,
      issued_at: ++this.now,
      payload: { project_id: this.projectId, ...payload },
    });
    const environment = { reader: this.reader, account: ADMIN, now: this.now, isServer: false };
    const { transaction, result } = applyCommand(command, environment);
    this.commit(transaction);
    this.tables.receipts.set(command.id, { outcome: { status: 'applied', result } });
    return command.id;
  }

  moveTask(title, columnName, slot, undone_move_id) {
    const task_id = this.getTask(title).id;
    const target = { columnId: this.getColumn(columnName).id, slot };
    return this.execute('task.move', {
      task_id,
      undone_move_id,
      ...resolveDestination(this.groupTasks(), task_id, target),
    });
  }

  updateColumn(name, fields) {
    this.execute('column.update', { column_id: this.getColumn(name).id, ...fields });
  }

  deleteColumn(name, targetName) {
    this.execute('column.delete', {
      column_id: this.getColumn(name).id,
      target_column_id: this.getColumn(targetName).id,
    });
  }

  /** Runs one step of every job. */
  stepJobs() {
    for (const job of [...this.tables.jobs.values()]) {
      this.runLogic(context => {
        const params = JOBS.find(({ type }) => type === job.type).runStep(context, job.params);
        if (params === null) context.transaction.delete('jobs', job);
        else context.transaction.update('jobs', job, { params });
      });
    }
  }

  finishJobs() {
    while (this.tables.jobs.size > 0) this.stepJobs();
  }

  getColumn(name) {
    return [...this.tables.columns.values()].find(column => column.name === name);
  }

  getTask(title) {
    return this.listTasks().find(task => task.title === title);
  }

  listTasks() {
    return [...this.tables.tasks.values()];
  }

  listColumnNames() {
    const query = queryColumns({ workspace_id: this.workspaceId, project_id: this.projectId });
    return this.reader
      .query(query)
      .sort(comparePositions)
      .map(column => column.name);
  }

  /** The column's tasks as the board shows them. */
  listColumnTasks(columnName) {
    return this.groupTasks().get(this.getColumn(columnName).id) ?? [];
  }

  listTitles(columnName) {
    return this.listColumnTasks(columnName).map(task => task.title);
  }

  private groupTasks() {
    return groupTasksByColumn(
      this.listTasks().filter(task => !task.archived),
      this.tables.columns,
    );
  }

  private runLogic(logic) {
    const transaction = new Transaction(this.reader, ++this.now);
    logic({
      transaction,
      operationId: createUuid(),
      workspaceId: this.workspaceId,
      actorId: ADMIN.id,
      now: this.now,
    });
    this.commit(transaction);
  }

  private commit(transaction) {
    for (const write of transaction.listWrites()) {
      const table = this.tables[write.collection];
      const document = applyWrite(table.get(write.key.id), write);
      if (document) table.set(write.key.id, document);
      else table.delete(write.key.id);
    }
  }
}
