import type { WorkspaceDocument } from './base';

export interface Label extends WorkspaceDocument {
  name: string;
  color: string;
}

export type Category = Label;
