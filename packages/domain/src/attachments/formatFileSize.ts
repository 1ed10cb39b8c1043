import { round } from 'es-toolkit';

const UNIT_RATIO = 1024;

/** Returns "512 B", "48 KB" or "1.5 MB". */
export function formatFileSize(byteCount: number, decimalSeparator: string): string {
  if (byteCount < UNIT_RATIO) return `${byteCount} B`;
  const kilobytes = Math.round(byteCount / UNIT_RATIO);
  if (kilobytes < UNIT_RATIO) return `${kilobytes} KB`;
  return `${round(kilobytes / UNIT_RATIO, 1)} MB`.replace('.', decimalSeparator);
}
