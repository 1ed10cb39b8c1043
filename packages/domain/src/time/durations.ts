export const MINUTE_SEC = 60;
export const HOUR_SEC = 60 * MINUTE_SEC;

/** Each pattern captures hours, then minutes. */
const DURATION_PATTERNS = [
  /^(\d*):([0-5]\d)$/, // 1:30
  /^(\d*\.?\d+) ?h?()$/, // 1.5, 2h
  /^(\d+) ?h ?([0-5]?\d) ?m?$/, // 1h30, 1h 30m
  /^()(\d+) ?m$/, // 90m
];

/** Returns seconds, rounded to a whole minute, or null when `text` is not a duration. */
export function parseDuration(text: string): number | null {
  const normalized = text
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(',', '.')
    .replace(/hours?|hrs?/, 'h')
    .replace(/minutes?|mins?/, 'm');
  const match = DURATION_PATTERNS.map(pattern => pattern.exec(normalized)).find(Boolean);
  if (!match) return null;
  const [, hours, minutes] = match;
  return Math.round(Number(hours) * 60 + Number(minutes)) * MINUTE_SEC;
}

/** Returns "2h 15m", "2h", "45m" or, below a minute, "20s". */
export function formatDuration(seconds: number): string {
  if (seconds > 0 && seconds < MINUTE_SEC) return `${seconds}s`;
  const totalMinutes = Math.round(seconds / MINUTE_SEC);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${padToTwoDigits(minutes)}m`;
}

/** Returns "0:42". */
export function formatClockMinutes(seconds: number): string {
  const minutes = Math.floor((seconds % HOUR_SEC) / MINUTE_SEC);
  return `${Math.floor(seconds / HOUR_SEC)}:${padToTwoDigits(minutes)}`;
}

/** Returns "0:42:17". */
export function formatClockSeconds(seconds: number): string {
  return `${formatClockMinutes(seconds)}:${padToTwoDigits(seconds % MINUTE_SEC)}`;
}

/** Rounds to a tenth of an hour. Sum the seconds first: rounded hours do not add up. */
export function roundHours(seconds: number): number {
  return Math.round(seconds / (HOUR_SEC / 10)) / 10;
}

/** Returns "14.5". */
export function formatHours(seconds: number, decimalSeparator: string): string {
  return roundHours(seconds).toFixed(1).replace('.', decimalSeparator);
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
