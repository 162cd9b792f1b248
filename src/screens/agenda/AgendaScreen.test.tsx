import { screen } from '@testing-library/react-native';

import { fillFields } from '../../../dev/jest/accountSteps';
import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  startFakeServer,
} from '../../../dev/jest/renderApp';
import { openDrawerItem, pressControl } from '../../../dev/jest/steps';

const TODAY = '2026-03-07';
const SLOT_STARTS = ['2026-03-07T17:00:00Z', '2026-03-07T18:00:00Z'];

/** Opens the Agenda, and fills a booking for Gustavo at 14:00 today. */
async function fillBookingForm() {
  const { server, owner, business } = startFakeServer();
  const listAppointments = () => business.agenda.listAppointments(TODAY, TODAY);
  business.settings.modules.agenda = true;
  business.settings.openingHours = [{ weekday: 6, open: '09:00', close: '18:00' }];
  business.agenda.addService({ name: 'Corte', priceCents: 4000, durationMin: 30 });
  server.setRoute('GET /agenda', ({ query: { startDate, endDate } }) => {
    const appointments = business.agenda.listAppointments(startDate, endDate);
    const hours = { start: '2026-03-07T12:00:00Z', end: '2026-03-07T21:00:00Z' };
    const day = { date: TODAY, hours, lunch: null, blockedDay: null, appointments };
    return { status: 200, body: startDate <= TODAY ? [day] : [] };
  });
  server.setRoute('GET /queues/:id/slots', () => {
    const takenStarts = listAppointments().map(({ start }) => start);
    const freeStarts = SLOT_STARTS.filter((start) => !takenStarts.includes(start));
    return { status: 200, body: freeStarts.map((start) => ({ start })) };
  });
  await renderSignedInApp(owner);
  await openDrawerItem('Agenda');
  await pressButton('New booking');
  fillFields({ 'Customer name': 'Gustavo' });
  await pressControl('radio', '14:00');
  return { server, business, listAppointments };
}

test('a booking whose response was lost keeps its time, and the retry books once', async () => {
  const { server, listAppointments } = await fillBookingForm();
  server.setFault('POST /appointments', { type: 'dropResponse' }, 1);
  await pressButton('Book');

  await pressButton('Book');

  expect(screen.getByText('Booked')).toBeOnTheScreen();
  expect(listAppointments()).toHaveLength(1);
});

test('after a booking for today, the Agenda follows the next day', async () => {
  const { business } = await fillBookingForm();
  await pressButton('Book');

  jest.setSystemTime(new Date('2026-03-08T10:00:00-03:00'));
  business.publishChange();
  await advanceTime();

  expect(screen.getByRole('tab', { name: /Sunday, March 8/ })).toBeSelected();
});

test('the sheet of a booking that left the week stays closed when it returns', async () => {
  const { business, listAppointments } = await fillBookingForm();
  await pressButton('Book');
  await pressButton(/Gustavo/);
  const [appointment] = listAppointments();

  for (const dayKey of ['2026-03-14', TODAY]) {
    appointment.dayKey = dayKey;
    business.publishChange();
    await advanceTime();
  }

  expect(screen.getByRole('button', { name: /Gustavo/ })).toBeOnTheScreen();
  expect(screen.queryByText('Edit or move')).toBeNull();
});
