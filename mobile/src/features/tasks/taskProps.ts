import type { Task } from '@tidelane/domain/model/task';

/** The props of a row or a section of Task detail. */
export interface TaskSectionProps {
  task: Task;
  /** True for a viewer, and in an archived task or project. */
  isReadOnly: boolean;
}

/** The props of a view of the Board screen: columns, people, calendar or timeline. */
export interface ProjectViewProps {
  projectId: string;
  /** The project's unarchived tasks that pass the board's filter, in no particular order. */
  tasks: Task[];
  isReadOnly: boolean;
  onOpenTask(task: Task): void;
}
