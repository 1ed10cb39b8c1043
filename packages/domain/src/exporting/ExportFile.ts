import type { Query } from '../data/query';
import { getLocalDay } from '../days';
import type { Instant } from '../model/base';
import type { Collection, Documents } from '../model/collections';

export interface ExportFile {
  name: string;
  mime: string;
  content: string;
}

export interface ExportContext {
  now: Instant;
  /** Reads from the server, since a device holds neither archived tasks nor every task's content. */
  fetchAll<C extends Collection>(query: Query<C>): Promise<Documents[C][]>;
}

/** Returns "Spring launch 2027-05-10.csv", without the characters that file systems reserve. */
export function formatExportName(title: string, now: Instant, extension: string): string {
  return `${title.replace(/[\\/:*?"<>|]/g, '-')} ${getLocalDay(now)}.${extension}`;
}
