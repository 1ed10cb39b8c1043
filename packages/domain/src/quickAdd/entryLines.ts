import { LIMITS } from '../limits';
import { titleSchema } from '../schemas';

const MAX_LINE_COUNT = 100;
/** A bullet or a number, then an optional checkbox. */
const LIST_MARKER_PATTERN = /^(?:(?:[-*•–]|\d+[.)])\s+)?(?:\[[ xX]?\]\s+)?/;

/** Returns the non-empty lines of `text`. Several lines lose their list markers. */
export function splitEntryLines(text: string): string[] {
  const lines = text
    .split(/[\r\n]+/)
    .map(line => line.replace(/\t+/g, ' ').trim())
    .filter(line => line !== '');
  return lines.length > 1 ? lines.map(line => line.replace(LIST_MARKER_PATTERN, '')) : lines;
}

/** Returns the message for too many lines or for an overlong one, which are then not parsed. */
export function findLimitError(lines: string[]): string | undefined {
  if (lines.length > MAX_LINE_COUNT) return `You can add at most ${MAX_LINE_COUNT} cards at once`;
  return lines.some(line => line.length > LIMITS.titleLength) ? findTitleError(lines) : undefined;
}

/** Returns the message for the first invalid title. Among several, it names the line. */
export function findTitleError(titles: string[]): string | undefined {
  if (titles.length <= 1) return titleSchema.safeParse(titles[0] ?? '').error?.issues[0]?.message;
  for (const [index, title] of titles.entries()) {
    const message = findTitleError([title]);
    if (message) return `Line ${index + 1}: ${message}`;
  }
  return undefined;
}
