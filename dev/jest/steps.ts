import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServer } from '../fakeServer/FakeServer';
import { advanceTime, pressButton } from './renderApp';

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
