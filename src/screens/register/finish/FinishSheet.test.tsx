import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  startFakeServer,
} from '../../../../dev/jest/renderApp';

const haircut = { id: 'haircut', name: 'Corte', priceCents: 4000, durationMin: 30 };
const beard = { id: 'beard', name: 'Barba', priceCents: 2500, durationMin: 15 };

async function openFinishSheet({ services = [haircut, beard], bookedServiceId = '' } = {}) {
  const { server, owner, business } = startFakeServer();
  const status = { isOpen: true, pixAccount: null };
  business.settings.modules.register = true;
  server.setRoute('GET /services', () => ({ status: 200, body: services }));
  server.setRoute('GET /register/status', () => ({ status: 200, body: status }));
  server.setRoute('POST /register', () => {
    status.isOpen = true;
    return { status: 201, body: { id: 'register', dayKey: '2026-03-07', state: 'open' } };
  });
  const ticket = Object.assign(business.addTicket({ name: 'Ana' }), { bookedServiceId });
  business.callNextTicket({ servicePointId: business.servicePoints[0]!.id });
  business.moveTicket(ticket.id, 'arrived');
  await renderSignedInApp(owner);
  await pressButton('Finish');

  const listFinishBodies = () =>
    server.requests.filter(({ route }) => route.endsWith('/finish')).map(({ body }) => body);
  return { server, business, ticket, status, listFinishBodies };
}

async function submitSheet() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Finish' }).at(-1)!);
  await advanceTime();
}

function selectHaircutInCash() {
  fireEvent.press(screen.getByRole('checkbox', { name: /Corte/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Cash' }));
}

async function rotateDevice() {
  const window = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...window, width: window.height, height: window.width } }));
  await advanceTime();
}

test('the booked service is selected with its price', async () => {
  await openFinishSheet({ bookedServiceId: 'beard' });

  expect(screen.getByRole('checkbox', { name: /Barba/ })).toBeChecked();
  expect(screen.getByRole('button', { name: /Total R\$\s25,00/ })).toBeOnTheScreen();
});

test('a typed total survives a refetch of the services', async () => {
  const services = [haircut];
  const { server } = await openFinishSheet({ services });
  await pressButton(/Total R/);
  fireEvent.changeText(screen.getByLabelText('Total'), '35');

  services.push(beard);
  server.setReachable(false);
  await advanceTime();
  server.setReachable(true);
  await advanceTime(10_000);

  expect(screen.getByRole('checkbox', { name: /Barba/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Total')).toHaveDisplayValue('35');
});

test('an emptied total stays a field after another step, while it is typed', async () => {
  await openFinishSheet({ services: [haircut] });
  await pressButton(/Total R/);
  fireEvent.changeText(screen.getByLabelText('Total'), '');
  await pressButton('No charge');
  await pressButton('Back');

  fireEvent.changeText(screen.getByLabelText('Total'), '3');

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('3');
});

test('a split payment with one method so far stays split after a rotation', async () => {
  await openFinishSheet();
  selectHaircutInCash();
  await pressButton(/Split/);

  await rotateDevice();

  expect(screen.getByRole('checkbox', { name: 'Cash' })).toBeChecked();
});

test('a total being typed stays a field after a rotation', async () => {
  await openFinishSheet({ services: [haircut] });
  await pressButton(/Total R/);
  fireEvent.changeText(screen.getByLabelText('Total'), '3');

  await rotateDevice();

  expect(screen.getByLabelText('Total')).toHaveDisplayValue('3');
});

test('a payment with no method is refused before it is sent', async () => {
  const { listFinishBodies } = await openFinishSheet({ services: [haircut] });

  await submitSheet();

  expect(screen.getByText('Choose the payment method.')).toBeOnTheScreen();
  expect(listFinishBodies()).toEqual([]);
});

test('a business with no services finishes with no charge', async () => {
  const { listFinishBodies } = await openFinishSheet({ services: [] });

  await pressButton('Finish with no charge');

  expect(listFinishBodies()).toEqual([{ expectedVersion: 3, serviceRecords: [] }]);
});

test('finishing with no charge asks first', async () => {
  const { listFinishBodies } = await openFinishSheet();

  await pressButton('No charge');

  expect(screen.getByText('The service ends with no entry in the register.')).toBeOnTheScreen();
  expect(listFinishBodies()).toEqual([]);
});

test('a register closed on another device prompts for the float and keeps the payment', async () => {
  const { business, status, listFinishBodies } = await openFinishSheet();
  selectHaircutInCash();
  status.isOpen = false;
  business.publishChange();
  await advanceTime();

  fireEvent.changeText(screen.getByLabelText('Opening float'), '0');
  await pressButton('Open and continue');
  await submitSheet();

  expect(listFinishBodies()).toMatchObject([
    { serviceRecords: [{ serviceId: 'haircut', priceCents: 4000, method: 'cash' }] },
  ]);
});

test('a refusal is shown in the sheet, which keeps the payment', async () => {
  const { server } = await openFinishSheet();
  server.setFault('POST /tickets/:id/finish', { type: 'refuse', status: 404, code: 'not_found' });
  selectHaircutInCash();

  await submitSheet();

  expect(screen.getByText('This item no longer exists.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Cash' })).toBeChecked();
});

test('the sheet closes when another device finishes the ticket', async () => {
  const { business, ticket } = await openFinishSheet();

  business.moveTicket(ticket.id, 'finish');
  await advanceTime();

  expect(screen.queryByText('Finish service')).toBeNull();
});

test('offline, the sheet cannot finish', async () => {
  const { server } = await openFinishSheet();

  server.setReachable(false);
  await advanceTime(10_000);
  await pressButton('No charge');

  expect(screen.queryByRole('button', { name: 'Finish with no charge' })).toBeNull();
  expect(screen.getAllByRole('button', { name: 'Connection needed' }).at(-1)).toBeDisabled();
});
