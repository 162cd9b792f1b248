import { DateTime } from 'luxon';

import type { Schemas } from '../../common/api/types';
import {
  addTicket,
  anonymousApi,
  callNextTicket,
  createQueue,
  createService,
  createServicePoint,
  joinQueue,
  signUp,
  TIME_ZONE,
  type Owner,
} from '../support';
import { createShortEmail, type SampleNames } from './sampleData';

export const ALL_MODULES = { agenda: true, register: true, expenses: true };

const OPENING_HOURS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  open: '11:00',
  close: '20:00',
}));

type Service = Schemas['Service'];

const getLocalTime = () => DateTime.now().setZone(TIME_ZONE);

async function addCatalog(owner: Owner, names: SampleNames) {
  await owner.api.patch(`/queues/${owner.queue.id}`, { name: names.queues[0] });
  await createQueue(owner, names.queues[1]!);
  await owner.api.patch(`/service-points/${owner.servicePoint.id}`, {
    name: names.servicePoints[0],
  });
  const services: Service[] = [];
  for (const [index, priceCents] of [4000, 3000, 6500].entries()) {
    const name = names.services[index]!;
    services.push(
      await createService(owner, { name, priceCents, durationMin: [15, 15, 30][index]! }),
    );
  }
  return services;
}

async function addRegister(owner: Owner, names: SampleNames, services: Service[]) {
  const register = await owner.api.post<Schemas['Register']>('/register', {
    openingFloatCents: 10_000,
  });
  for (const [index, method] of ['cash', 'pix', 'credit'].entries()) {
    const { id: serviceId, priceCents } = services[index]!;
    const { id } = await addTicket(owner, { name: names.bookedCustomers[index]! });
    await callNextTicket(owner);
    await owner.api.post(`/tickets/${id}/arrived`, {});
    await owner.api.post(`/tickets/${id}/finish`, {
      serviceRecords: [{ serviceId, priceCents, method }],
    });
  }
  await owner.api.post(`/register/${register.id}/cash-moves`, {
    type: 'withdrawal',
    amountCents: 3000,
    note: names.note,
  });
  await owner.api.put('/pix-account', {
    keyType: 'email',
    key: 'pix@example.com',
    merchantName: 'Marcos Silva',
    merchantCity: 'Campinas',
  });
}

async function addExpenses(owner: Owner, names: SampleNames) {
  const expenses = [
    { amountCents: 4500, kind: 'fixed', method: 'pix', instalments: 1 },
    { amountCents: 1890, kind: 'variable', method: 'debit', instalments: 1 },
    { amountCents: 10_000, kind: 'variable', method: 'credit', instalments: 3 },
  ];
  for (const [index, expense] of expenses.entries()) {
    await owner.api.post('/expenses', {
      ...expense,
      description: names.expenses[index],
      scope: 'business',
      firstDue: getLocalTime().toISODate(),
    });
  }
}

async function addBookings(owner: Owner, names: SampleNames, services: Service[]) {
  const appointments: Schemas['Appointment'][] = [];
  for (const [index, customerName] of names.bookedCustomers.entries()) {
    appointments.push(
      await owner.api.post('/appointments', {
        customerName,
        phone: '11912345678',
        queueId: owner.queue.id,
        serviceId: services[index]!.id,
        start: getLocalTime()
          .set({ hour: 14 })
          .startOf('hour')
          .plus({ minutes: index * 30 })
          .toISO(),
      }),
    );
  }
  const date = getLocalTime().plus({ days: 3 }).toISODate();
  await owner.api.post('/blocked-days', { date, reason: 'Feriado' });
  return appointments[0]!.bookingUrl;
}

/** Leaves the first customer called to the owner's service point, and the others waiting. */
async function addCustomers(owner: Owner, names: SampleNames) {
  const [calledName, ...waitingNames] = names.customers;
  const calledTicket = await joinQueue(owner.queue, { name: calledName!, phone: '11912345678' });
  await callNextTicket(owner);
  for (const [index, name] of waitingNames.slice(0, 2).entries()) {
    const joinedAt = getLocalTime().minus({ minutes: 22 - index * 7 });
    await addTicket(owner, { name, joinedAt: joinedAt.toISO()! });
  }
  const nearTicket = await joinQueue(owner.queue, {
    name: names.priorityCustomer,
    priority: true,
    priorityReason: 'elderly',
  });
  const waitingTicket = await joinQueue(owner.queue, { name: waitingNames[2]! });
  await joinQueue(owner.queue, { name: waitingNames[3]! });
  return { calledTicket, nearTicket, waitingTicket };
}

/** Gives `owner` a working day in every module, and returns the pages of its customers. */
export async function fillBusiness(owner: Owner, names: SampleNames) {
  await owner.api.patch('/business', {
    name: names.business,
    modules: ALL_MODULES,
    openingHours: OPENING_HOURS,
  });
  const services = await addCatalog(owner, names);
  const servicePoint = await createServicePoint(owner, names.servicePoints[1]!);
  const { inviteCode } = await owner.api.post<Schemas['Invite']>('/invites');
  await signUp({ displayName: names.attendant, email: createShortEmail('equipe'), inviteCode });
  await addRegister({ ...owner, servicePoint }, names, services);
  await addExpenses(owner, names);
  const appointmentUrl = await addBookings(owner, names, services);
  const { calledTicket, nearTicket, waitingTicket } = await addCustomers(owner, names);
  return {
    calledTicketId: calledTicket.id,
    urls: {
      appointment: appointmentUrl,
      calledTicket: `/t/${calledTicket.notifyToken}`,
      nearTicket: `/t/${nearTicket.notifyToken}`,
      waitingTicket: `/t/${waitingTicket.notifyToken}`,
      notices: (await owner.api.get<Schemas['NoticePage']>('/notice-page')).url,
    },
  };
}

/** Returns the page of one ticket in each final state, and leaves one more ticket called. */
export async function addEndedTickets(owner: Owner, names: SampleNames) {
  async function addCalledTicket(...actions: string[]) {
    const { id, notifyToken } = await joinQueue(owner.queue, { name: names.priorityCustomer });
    await callNextTicket(owner);
    for (const action of actions) {
      await owner.api.post(`/tickets/${id}/${action}`, {});
    }
    return `/t/${notifyToken}`;
  }

  const { notifyToken } = await joinQueue(owner.queue, { name: names.priorityCustomer });
  await anonymousApi.delete(`/public/tickets/${notifyToken}`);
  return {
    cancelledTicket: `/t/${notifyToken}`,
    doneTicket: await addCalledTicket('arrived', 'finish'),
    noShowTicket: await addCalledTicket('noshow'),
    gaveUpTicket: await addCalledTicket('gaveup'),
    calledTicket: await addCalledTicket(),
  };
}

/** Pairs a display with no browser, and returns its token. */
export async function createDisplayToken(owner: Owner, kind: string, name: string) {
  const { token, userCode } = await anonymousApi.post<Schemas['StartedPairing']>(
    '/display-pairings',
    { kind },
  );
  await owner.api.post('/displays', { userCode, name });
  return token;
}
