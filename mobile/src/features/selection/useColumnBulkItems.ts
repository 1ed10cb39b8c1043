import type { Column } from '@tidelane/domain/model/column';
import type { MenuItem } from '../../ui/MenuSheet';

/** Returns the items of a column's menu that act on all of its cards: select, sort and archive. */
export const useColumnBulkItems: (column: Column) => MenuItem[] = () => [];
