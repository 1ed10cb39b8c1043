import type { FC } from 'react';

/** The board header's button, with the filter sheet that it opens. */
export const FilterButton: FC<{ projectId: string }> = () => null;
