import type { WorkspaceDocument } from './base';

export interface Label extends WorkspaceDocument {
  name: string;
  color: string;
}

export type Category = Label;

/** Labels and categories have the same fields and rules, so they share their code. */
export type LabelCollection = 'labels' | 'categories';
