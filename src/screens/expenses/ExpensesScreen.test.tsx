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

test.each([
  ['personal', 9000, 0, 'In 500,00 − business 90,00'],
  ['business', 0, 2550, 'In 500,00 − personal 25,50'],
])(
  'the formula omits a zero %s term',
  async (_scope, businessOutCents, personalOutCents, formula) => {
    const { server, owner, business } = startFakeServer();
    business.settings.modules.expenses = true;
    const outCents = businessOutCents + personalOutCents;
    const body = {
      month: '2026-03',
      inCents: 50000,
      outCents,
      businessOutCents,
      personalOutCents,
      leftCents: 50000 - outCents,
      attendants: [],
      copyableExpenseCount: 0,
    };
    server.setRoute('GET /month-summary', () => ({ status: 200, body }));
    await renderSignedInApp(owner);

    await openDrawerItem('Expenses');

    expect(screen.getByText(formula)).toBeOnTheScreen();
  },
);
