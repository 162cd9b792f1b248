import { describeAvailability } from './describeAvailability';

test.each([
  [{ status: 'open' }, 'Aberto'],
  [{ status: 'open', closesAt: '2026-03-07T22:00:00Z' }, 'Aberto até 19:00'],
  [{ closesAt: '2026-03-07T22:00:00Z', resumesAt: '2026-03-07T16:00:00Z' }, 'Almoço até 13:00'],
  [{ nextOpeningAt: '2026-03-08T01:00:00Z' }, 'Fechado · abre às 22:00'],
  [{ nextOpeningAt: '2026-03-08T12:00:00Z' }, 'Abre amanhã às 09:00'],
  [{ nextOpeningAt: '2026-03-09T12:00:00Z' }, 'Abre seg., 9 de mar., 09:00'],
  [{ status: 'day_blocked' }, 'Fechado'],
])("%j reads %p in the business's time zone", (availability, expectedText) => {
  const business = { timezone: 'America/Sao_Paulo' };

  const text = describeAvailability({ availability, business, serverTime: '2026-03-07T15:30:00Z' });

  expect(text).toBe(expectedText);
});
