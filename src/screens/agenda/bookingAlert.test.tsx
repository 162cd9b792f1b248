import { screen } from '@testing-library/react-native';

import { advanceTime, renderSignedInApp, startFakeServer } from '../../../dev/jest/renderApp';

test('a booking by link plays the booking sound and shows its time in the business zone', async () => {
  const { owner, business } = startFakeServer();
  const { soundPlayer } = await renderSignedInApp(owner);
  const snapshot = business.buildSnapshot();
  const version = snapshot.version + 1;
  const event = {
    sequence: version,
    type: 'booking',
    occurredAt: snapshot.serverTime,
    name: 'Gustavo',
    start: '2026-03-09T17:00:00Z',
  };
  jest
    .spyOn(business, 'buildSnapshot')
    .mockReturnValue({ ...snapshot, version, recentEvents: [event] });

  business.publishChange();
  await advanceTime();

  expect(soundPlayer.play.mock.calls).toEqual([['booking']]);
  expect(screen.getByText('Gustavo · Mon, Mar 9 · 14:00')).toBeOnTheScreen();
});
