import type { Role } from '@tidelane/domain/model/member';
import type { Tone } from '@tidelane/theme';
import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Pill } from '../../ui/Pill';

const ROLE_TONES: Record<Role, Tone> = { admin: 'brand', member: 'info', viewer: 'neutral' };

interface RolePillProps {
  role: Role;
}

/** The badge of a role. */
export function RolePill({ role }: RolePillProps): ReactElement {
  return <Pill label={capitalize(role)} tone={ROLE_TONES[role]} />;
}
