import type { Day, TaskDocument } from './base';

/** A task's 5W2H plan. `id` equals `task_id`. */
export interface Plan extends TaskDocument {
  what: string;
  why: string;
  where: string;
  when: Day | null;
  who_id: string | null;
  how: string;
  /** An exact decimal with `.` as its separator, such as `1500.00`. */
  how_much_amount: string | null;
  /** ISO 4217 code. */
  how_much_currency: string | null;
}
