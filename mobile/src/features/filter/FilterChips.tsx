import type { FC } from 'react';

/** The active filter as removable chips, below the board's header. */
export const FilterChips: FC<{ projectId: string }> = () => null;
