import type { Session } from '../api/auth';
import type { Business } from '../api/business';

type Role = NonNullable<Session['member']>['role'];
type Modules = Business['modules'];

/** A route exists only for the listed `roles`, and only while its `module` is switched on. */
export interface AccessRule {
  roles: readonly Role[];
  module?: keyof Modules;
}

export interface AccessContext {
  role: Role;
  modules: Modules;
}

export const ALL_ROLES: readonly Role[] = ['owner', 'attendant'];
export const OWNER_ONLY: readonly Role[] = ['owner'];

export function isAccessAllowed(rule: AccessRule, { role, modules }: AccessContext): boolean {
  return rule.roles.includes(role) && (!rule.module || modules[rule.module]);
}
