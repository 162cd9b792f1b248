import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  startFakeServer,
} from '../../../dev/jest/renderApp';
import { openDrawerItem } from '../../../dev/jest/steps';

test('after a return to this month, the screen follows the turn of the month', async () => {
  const { owner, business } = startFakeServer();
  business.settings.modules.expenses = true;
  await renderSignedInApp(owner);
  await openDrawerItem('Expenses');
  await pressButton('Previous month');
  await pressButton('Go to this month');

  jest.setSystemTime(new Date('2026-04-01T10:00:00-03:00'));
  business.publishChange();
  await advanceTime();

  expect(screen.getByText('April 2026')).toBeOnTheScreen();
});
