import type { Task } from '@tidelane/domain/model/task';
import type { DemoPerson } from '../demoLogins';
import type { TestAccount } from '../testAccount';
import type { TestWorkspace } from '../testWorkspace';

export interface DemoWorkspace {
  workspace: TestWorkspace;
  people: Record<DemoPerson, TestAccount>;
  /** Returns a task of demoContent.ts as it was created. */
  getTask(title: string): Task;
}
