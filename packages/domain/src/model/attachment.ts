import type { Instant, TaskDocument } from './base';

export interface Attachment extends TaskDocument {
  file_name: string;
  mime: string;
  size_bytes: number;
  storage_key: string;
  uploaded_by: string;
  created_at: Instant;
}
