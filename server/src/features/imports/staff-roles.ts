import { ROLES, fold, type Problem, type Role } from '@anteroom/contract';
import type { Listed } from './list-people';

const NAMES: Record<Role, string[]> = {
  admin: ['admin', 'administrator', 'administrador', 'एडमिनिस्ट्रेटर', 'প্রশাসক'],
  receptionist: [
    'receptionist',
    'reception',
    'front desk',
    'recepcionista',
    'रिसेप्शनिस्ट',
    'রিসেপশনিস্ট',
  ],
  host: ['host', 'employee', 'anfitrión', 'मेज़बान', 'হোস্ট'],
};

const ROLE_BY_NAME = new Map(
  ROLES.flatMap(role => NAMES[role].map(name => [fold(name), role] as const)),
);
const roleNamed = (cell = '') => ROLE_BY_NAME.get(fold(cell));

/**
 * Makes the reader of one file's Role column. That column often holds job titles, among which "Administrator"
 * is an office job, so it makes administrators only if it holds nothing but our roles.
 */
export function createRoleReader(people: Listed[]) {
  const hasJobTitles = people.some(({ role }) => role && !roleNamed(role));

  return function readRole(
    cell: string | undefined,
    present: Role = 'host',
  ): { value: Role; problem?: Problem } {
    const named = roleNamed(cell) ?? present;
    if (named === present) return { value: present };
    if (present === 'admin') return { value: present, problem: 'admin_kept' };
    if (named === 'admin' && hasJobTitles) {
      return { value: present, problem: 'admin_not_granted' };
    }
    return { value: named };
  };
}
