import type { FC } from 'react';

/** What a member is timing now, for Team. Renders nothing when no timer runs. */
export const MemberTimerLine: FC<{ userId: string }> = () => null;
