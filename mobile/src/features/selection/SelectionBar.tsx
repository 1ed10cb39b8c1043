import type { FC } from 'react';

/** The bulk actions, at the bottom of the Board screen while cards are being selected. */
export const SelectionBar: FC<{ projectId: string }> = () => null;
