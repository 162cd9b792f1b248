import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '../../common/api/types';
import type { FakeBusiness } from '../fakeServer/FakeBusiness';
import type { FakeServer } from '../fakeServer/FakeServer';
import type { RouteContext } from '../fakeServer/routes';
import { advanceTime, pressButton } from './renderApp';

type BusinessChanges = Schemas['PatchedBusinessUpdateRequest'];

/** Applies `changes` as if another device had saved them. */
export function changeSettings(
  business: FakeBusiness,
  changes: BusinessChanges | Partial<Schemas['Business']>,
): Schemas['Business'] {
  const modules = { ...business.settings.modules, ...changes.modules };
  business.settings = { ...business.settings, ...changes, modules };
  business.publishChange();
  return business.settings;
}

export function addSettingsRoute(server: FakeServer): void {
  server.setRoute('PATCH /business', ({ business, body }: RouteContext<BusinessChanges>) => ({
    status: 200,
    body: changeSettings(business, body),
  }));
}

export function listRequestBodies(server: FakeServer, route: string): unknown[] {
  return server.requests.filter((request) => request.route === route).map(({ body }) => body);
}

export async function openDrawerItem(name: string): Promise<void> {
  await pressButton('Open menu');
  // Jest does not run the animation that reveals the drawer to accessibility.
  fireEvent.press(screen.getByText(name, { includeHiddenElements: true }));
  await advanceTime();
}

export async function pressControl(role: 'radio' | 'checkbox', name: string): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function setSwitch(label: string, isOn: boolean): Promise<void> {
  fireEvent(screen.getByRole('switch', { name: label }), 'valueChange', isOn);
  await advanceTime();
}
