import { ALL_ROLES, isAccessAllowed, OWNER_ONLY } from './access';

const modules = { agenda: true, register: false, expenses: false };

test.each([
  ['attendant', { roles: ALL_ROLES }, true],
  ['attendant', { roles: OWNER_ONLY }, false],
  ['attendant', { roles: OWNER_ONLY, module: 'agenda' }, false],
  ['owner', { roles: OWNER_ONLY, module: 'agenda' }, true],
  ['owner', { roles: OWNER_ONLY, module: 'register' }, false],
  ['owner', { roles: [] }, false],
])('with only the agenda on, access of an %s under %j is %s', (role, rule, expected) => {
  expect(isAccessAllowed(rule, { role, modules })).toBe(expected);
});
