import { DateTime } from 'luxon';

import type { Schemas } from '../../common/api/types';
import { createOwner, type Owner } from './accounts';
import { createService } from './queues';

export interface AgendaOwner extends Owner {
  service: Schemas['Service'];
}

/** Opens daily from 09:00 to 18:00 with lunch from 11:00, and offers a 30-minute "Corte". */
export async function createAgendaOwner(
  settings: Schemas['PatchedBusinessUpdateRequest'] = {},
): Promise<AgendaOwner> {
  const hours = { open: '09:00', close: '18:00', lunchStart: '11:00', lunchEnd: '12:00' };
  const owner = await createOwner({
    modules: { agenda: true },
    openingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, ...hours })),
    ...settings,
  });
  const service = await createService(owner, { name: 'Corte', priceCents: 4000, durationMin: 30 });
  return { ...owner, service };
}

/** The business's local date, `dayOffset` days from today. */
export function getLocalDate({ business }: Owner, dayOffset = 0): string {
  return DateTime.local({ zone: business.timezone })
    .plus({ days: dayOffset })
    .toFormat('yyyy-MM-dd');
}

/** The ISO instant of a local "HH:mm", `dayOffset` days from today. */
export function getLocalInstant(owner: Owner, time: string, dayOffset = 0): string {
  const localTime = `${getLocalDate(owner, dayOffset)}T${time}`;
  return DateTime.fromISO(localTime, { zone: owner.business.timezone }).toJSDate().toISOString();
}

export function createAppointment(
  owner: AgendaOwner,
  fields: Pick<
    Schemas['AppointmentCreateRequest'],
    'customerName' | 'start' | 'phone' | 'recurrence'
  >,
): Promise<Schemas['Appointment']> {
  const ids = { queueId: owner.queue.id, serviceId: owner.service.id };
  return owner.api.post('/appointments', { ...ids, ...fields });
}

export function listAppointments(owner: Owner): Promise<Schemas['Appointment'][]> {
  return owner.api.get(
    `/appointments?startDate=${getLocalDate(owner)}&endDate=${getLocalDate(owner, 100)}`,
  );
}
