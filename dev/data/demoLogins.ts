import type { Role } from '@tidelane/domain/model/member';
import { TEST_PASSWORD } from './testAccount';

export const DEMO_PEOPLE = {
  ana: { name: 'Ana Lima', role: 'admin' },
  jo: { name: 'Jo Silva', role: 'member' },
  rui: { name: 'Rui Matos', role: 'member' },
  tomo: { name: 'Tomo Kato', role: 'member' },
  vera: { name: 'Vera Novak', role: 'viewer' },
} satisfies Record<string, { name: string; role: Role }>;

export type DemoPerson = keyof typeof DEMO_PEOPLE;

export function getDemoEmail(person: string): string {
  return `${person}@northlight.test`;
}

export const DEMO_LOGINS = Object.entries(DEMO_PEOPLE).map(([person, { role }]) => ({
  email: getDemoEmail(person),
  password: TEST_PASSWORD,
  role,
}));
