import { chunk } from 'es-toolkit';
import type { ExtraValue } from '../SourceBoard';

export function joinLines(text: string): string {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .join(' ');
}

/** Splits `text` into parts of at most `maxLength` code points. */
export function splitText(text: string, maxLength: number): string[] {
  return text.length <= maxLength ? [text] : chunk([...text], maxLength).map(part => part.join(''));
}

/** Returns at most `maxLength` code points, the last of which is an ellipsis if any were cut. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const codePoints = [...text];
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

/** Shortens `value` to `maxLength`. When that cuts it, the whole value is appended to `extras`. */
export function fitText(
  name: string,
  value: string,
  maxLength: number,
  extras: ExtraValue[],
): string {
  const text = shortenText(value, maxLength);
  if (text !== value)
    extras.push({ name, value, problem: `is longer than ${maxLength} characters` });
  return text;
}
