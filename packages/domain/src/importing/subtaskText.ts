import type { SourceSubtask } from './SourceBoard';

/** Captures the indentation, the check mark and the text. */
const LINE_PATTERN = /^(\s*)(?:[-*] )?(?:\[([ xX])\] )?(.*)$/s;

function formatLine(text: string, done: boolean): string {
  return `[${done ? 'x' : ' '}] ${text.replace(/\n/g, ' ')}`;
}

/** Returns a line such as `[x] Title` for each subtask, with its items indented below it. */
export function formatSubtasks(subtasks: SourceSubtask[]): string {
  const lines = subtasks.flatMap(({ title, done, items }) => [
    formatLine(title, done),
    ...items.map(item => `  ${formatLine(item.text, item.done)}`),
  ]);
  return lines.join('\n');
}

/** The inverse of `formatSubtasks`. A line without a check box is not done. */
export function parseSubtasks(text: string): SourceSubtask[] {
  const subtasks: SourceSubtask[] = [];
  for (const line of text.split('\n')) {
    const [, indentation, mark = ' ', content = ''] = LINE_PATTERN.exec(line) ?? [];
    if (content.trim() === '') continue;
    const parent = indentation ? subtasks[subtasks.length - 1] : undefined;
    if (parent) parent.items.push({ text: content, done: mark !== ' ' });
    else subtasks.push({ title: content, done: mark !== ' ', items: [] });
  }
  return subtasks;
}
