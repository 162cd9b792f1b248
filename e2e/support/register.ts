import type { Schemas } from '../../common/api/types';
import { createOwner, type Owner } from './accounts';
import { addTicket, callNextTicket, createService } from './queues';

/** An owner with the register on, and the services Corte (R$ 40) and Barba (R$ 25). */
export async function createRegisterOwner() {
  const owner = await createOwner({ modules: { agenda: true, register: true, expenses: false } });
  const haircut = await createService(owner, { name: 'Corte', priceCents: 4000, durationMin: 30 });
  await createService(owner, { name: 'Barba', priceCents: 2500, durationMin: 15 });
  return { ...owner, haircut };
}

export type RegisterOwner = Awaited<ReturnType<typeof createRegisterOwner>>;

/** Opens today's register with a float of R$ 100. */
export function openRegister(owner: Owner): Promise<Schemas['Register']> {
  return owner.api.post('/register', { openingFloatCents: 10000 });
}

export function getCurrentRegister(owner: Owner): Promise<Schemas['Register']> {
  return owner.api.get('/register');
}

export async function startService(owner: Owner, name = 'Ana'): Promise<Schemas['Ticket']> {
  await addTicket(owner, { name });
  const ticket = await callNextTicket(owner);
  return owner.api.post(`/tickets/${ticket.id}/arrived`);
}

/** Serves a customer who pays R$ 40 for Corte. */
export async function addSale(
  owner: RegisterOwner,
  method: Schemas['ServiceRecord']['method'],
  name?: string,
): Promise<void> {
  const ticket = await startService(owner, name);
  const serviceRecords = [{ serviceId: owner.haircut.id, priceCents: 4000, method }];
  await owner.api.post(`/tickets/${ticket.id}/finish`, { serviceRecords });
}
