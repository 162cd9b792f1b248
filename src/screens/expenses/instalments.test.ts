import fc from 'fast-check';

import { MAX_AMOUNT_CENTS, sumCents } from '../../../common/money';
import { MAX_INSTALMENT_COUNT, planInstalments } from './instalments';

test("R$ 100,00 in three parts from 31 January falls on each month's last day", () => {
  expect(planInstalments(10_000, 3, '2027-01-31')).toEqual([
    { instalmentNo: 1, amountCents: 3334, dueDate: '2027-01-31' },
    { instalmentNo: 2, amountCents: 3333, dueDate: '2027-02-28' },
    { instalmentNo: 3, amountCents: 3333, dueDate: '2027-03-31' },
  ]);
});

test('instalments sum to the total', () => {
  const totals = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });
  const counts = fc.integer({ min: 1, max: MAX_INSTALMENT_COUNT });

  fc.assert(
    fc.property(totals, counts, (totalCents, count) => {
      const instalments = planInstalments(totalCents, count, '2027-01-31');
      expect(sumCents(instalments.map(({ amountCents }) => amountCents))).toBe(totalCents);
    }),
    { seed: 1 },
  );
});
