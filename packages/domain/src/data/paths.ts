import { COLLECTION_PARENTS, type Collection } from '../model/collections';

/** The ids of a document's ancestors. Only those on the collection's path are read. */
export interface Parent {
  user_id?: string;
  workspace_id?: string;
  project_id?: string;
}

/** Identifies a document within a collection. Every document is its own key. */
export interface DocumentKey extends Parent {
  id: string;
}

export function getCollectionPath(collection: Collection, parent: Parent): string {
  const getId = (field: keyof Parent): string => {
    const id = parent[field];
    if (!id) throw new Error(`The path of collection "${collection}" requires ${field}`);
    return id;
  };
  switch (COLLECTION_PARENTS[collection]) {
    case 'root':
      return collection;
    case 'user':
      return `users/${getId('user_id')}/${collection}`;
    case 'workspace':
      return `workspaces/${getId('workspace_id')}/${collection}`;
    case 'project':
      return `workspaces/${getId('workspace_id')}/projects/${getId('project_id')}/${collection}`;
  }
}

export function getDocumentPath(collection: Collection, key: DocumentKey): string {
  return `${getCollectionPath(collection, key)}/${key.id}`;
}
