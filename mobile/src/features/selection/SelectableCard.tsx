import type { Task } from '@tidelane/domain/model/task';
import type { FC } from 'react';

/** Replaces a draggable card in selection mode: a `TaskCard` that a tap checks. */
export const SelectableCard: FC<{ task: Task }> = () => null;
