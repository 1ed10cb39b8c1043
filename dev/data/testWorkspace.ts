import { requireColumn } from '@tidelane/domain/columns/requireColumn';
import type { WriteContext } from '@tidelane/domain/commands/context';
import { queryByWorkspace } from '@tidelane/domain/data/scopeQueries';
import { addMember } from '@tidelane/domain/members/addMember';
import type { Collection, Documents } from '@tidelane/domain/model/collections';
import type { Label } from '@tidelane/domain/model/label';
import type { Role } from '@tidelane/domain/model/member';
import type { Task } from '@tidelane/domain/model/task';
import {
  DEFAULT_COLUMNS,
  getInitialColumnId,
  insertProject,
  type ProjectFields,
} from '@tidelane/domain/projects/insertProject';
import { insertTask, type NewTask } from '@tidelane/domain/tasks/insertTask';
import { insertWorkspace } from '@tidelane/domain/workspaces/insertWorkspace';
import { requireWorkspace } from '@tidelane/domain/workspaces/requireWorkspace';
import { randomUUID } from 'node:crypto';
import { pollUntil } from '../process/pollUntil';
import { runSeedLogic } from './runSeedLogic';
import { fetchDocument, fetchDocuments, runJob } from './server';
import { createTestAccount, type TestAccount, type TestAccountOptions } from './testAccount';

const JOB_STALL_THRESHOLD_MS = 25_000;

export interface TestProject {
  id: string;
  name: string;
  getColumnId(columnName: string): string;
}

export interface TestProjectOptions extends Partial<ProjectFields> {
  /** Defaults to To Do, In Progress and Done. The one named Done is the done column. */
  columnNames?: string[];
}

export interface TestTask extends Omit<NewTask, 'id'> {
  /** A column's name. Defaults to the first column. */
  column?: string;
}

export interface TestWorkspaceOptions {
  name?: string;
  admin?: TestAccount;
  project?: TestProjectOptions;
}

/** A workspace in the emulators. Its `add*` methods write directly, so they notify nobody. */
export class TestWorkspace {
  constructor(
    readonly id: string,
    readonly name: string,
    readonly admin: TestAccount,
    readonly project: TestProject,
  ) {}

  /** Runs domain logic as `actor` without a command, its checks or its reactions. */
  seed<Result>(logic: (context: WriteContext) => Result, actor = this.admin): Promise<Result> {
    return runSeed(this.id, actor, logic);
  }

  async addMember(role: Role, options?: TestAccountOptions): Promise<TestAccount> {
    const account = await createTestAccount(options);
    await this.addAccount(account, role);
    return account;
  }

  addAccount(account: TestAccount, role: Role): Promise<void> {
    return this.seed(context => addMember(context, requireWorkspace(context), role), account);
  }

  addProject(options: TestProjectOptions): Promise<TestProject> {
    const projectId = randomUUID();
    return this.seed(context => insertTestProject(context, projectId, options));
  }

  addLabel(name: string, color = '#8B5CF6'): Promise<Label> {
    return this.addNamedColor('labels', name, color);
  }

  addCategory(name: string, color = '#0EA5E9'): Promise<Label> {
    return this.addNamedColor('categories', name, color);
  }

  /** Adds the tasks in order, each at the end of its column. */
  addTasks(tasks: TestTask[], project = this.project): Promise<Task[]> {
    const newTasks = tasks.map(task => ({ ...task, id: randomUUID() }));
    return this.seed(context =>
      newTasks.map(({ column, ...task }) => {
        const column_id = column ? project.getColumnId(column) : getInitialColumnId(project.id, 0);
        return insertTask(
          context,
          requireColumn(context, { project_id: project.id, column_id }),
          task,
        );
      }),
    );
  }

  /** Reads the server's current state of `task`. */
  fetchTask(task: Task): Promise<Task | undefined> {
    return fetchDocument('tasks', task);
  }

  fetchAll<C extends Collection>(collection: C): Promise<Documents[C][]> {
    return fetchDocuments(queryByWorkspace(collection, this.id));
  }

  /** Also resumes a stalled job, since the emulator does not retry a failed trigger. */
  async waitForJobs(): Promise<void> {
    await pollUntil(async () => {
      const jobs = await this.fetchAll('jobs');
      const stalledJob = jobs.find(job => job.updated_at < Date.now() - JOB_STALL_THRESHOLD_MS);
      if (stalledJob) await runJob(stalledJob.id);
      return jobs.length === 0;
    });
  }

  private addNamedColor(
    collection: 'labels' | 'categories',
    name: string,
    color: string,
  ): Promise<Label> {
    const fields = { id: randomUUID(), workspace_id: this.id, name, color };
    return this.seed(({ transaction }) => transaction.create(collection, fields));
  }
}

/** Creates "Northlight Studio", with its admin Ana Lima and the empty project "Spring launch". */
export async function createTestWorkspace(
  options: TestWorkspaceOptions = {},
): Promise<TestWorkspace> {
  const { name = 'Northlight Studio' } = options;
  const admin = options.admin ?? (await createTestAccount({ name: 'Ana Lima' }));
  const workspaceId = randomUUID();
  const projectId = randomUUID();
  const project = await runSeed(workspaceId, admin, context => {
    insertWorkspace(context, name);
    return insertTestProject(context, projectId, options.project ?? {});
  });
  return new TestWorkspace(workspaceId, name, admin, project);
}

function runSeed<Result>(
  workspaceId: string,
  actor: TestAccount,
  logic: (context: WriteContext) => Result,
): Promise<Result> {
  const operationId = randomUUID();
  return runSeedLogic((transaction, now) =>
    logic({ transaction, now, operationId, workspaceId, actorId: actor.id }),
  );
}

function insertTestProject(
  context: WriteContext,
  id: string,
  options: TestProjectOptions,
): TestProject {
  const { columnNames = DEFAULT_COLUMNS.map(column => column.name), ...overrides } = options;
  const fields = {
    name: 'Spring launch',
    color: '#04B6B1',
    client_name: 'Harbor Coffee',
    ...overrides,
  };
  insertProject(
    context,
    id,
    fields,
    columnNames.map(name => ({ name, is_done: name === 'Done', wip_limit: null })),
  );
  return {
    id,
    name: fields.name,
    getColumnId: columnName => getInitialColumnId(id, columnNames.indexOf(columnName)),
  };
}
