import fc from 'fast-check';

import { sumCents } from '../../../../common/money';
import { PAYMENT_METHODS } from '../../../components/money';
import { i18n } from '../../../i18n';
import { buildServiceRecords, paymentFormSchema } from './payment';

const services = [
  { id: 'haircut', priceCents: 4000 },
  { id: 'beard', priceCents: 2500 },
];

describe('buildServiceRecords', () => {
  test('split payments fill the services in order', () => {
    const records = buildServiceRecords(services, [
      { method: 'cash', amountCents: 5000 },
      { method: 'pix', amountCents: 1500 },
    ]);

    expect(records).toEqual([
      { serviceId: 'haircut', priceCents: 4000, method: 'cash' },
      { serviceId: 'beard', priceCents: 1000, method: 'cash' },
      { serviceId: 'beard', priceCents: 1500, method: 'pix' },
    ]);
  });

  test.each([
    [6000, [4000, 2000]],
    [7000, [4000, 3000]],
    [3000, [3000, 0]],
  ])('a total of %i cents gives the prices %j', (amountCents, expected) => {
    const records = buildServiceRecords(services, [{ method: 'pix', amountCents }]);

    expect(records.map((record) => record.priceCents)).toEqual(expected);
  });

  test("the records keep each method's amount and name every service", () => {
    const prices = fc.array(fc.nat(10_000), { minLength: 1, maxLength: 5 });
    const anyPayments = fc.uniqueArray(
      fc.record({ method: fc.constantFrom(...PAYMENT_METHODS), amountCents: fc.nat(20_000) }),
      { minLength: 1, selector: (payment) => payment.method },
    );
    fc.assert(
      fc.property(prices, anyPayments, (priceList, payments) => {
        const anyServices = priceList.map((priceCents, index) => ({ id: `${index}`, priceCents }));

        const records = buildServiceRecords(anyServices, payments);

        expect(new Set(records.map((record) => record.serviceId)).size).toBe(priceList.length);
        for (const { method, amountCents } of payments) {
          const methodRecords = records.filter((record) => record.method === method);
          expect(sumCents(methodRecords.map((record) => record.priceCents))).toBe(amountCents);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('paymentFormSchema', () => {
  beforeAll(() => i18n.changeLanguage('en'));

  function parseSplit(cashText: string) {
    const parts = { cash: cashText, pix: '', debit: '', credit: '' };
    return paymentFormSchema.safeParse({ services, methods: ['cash', 'pix'], total: '65', parts });
  }

  test('the last method takes the remainder', () => {
    expect(parseSplit('20,50').data?.payments).toEqual([
      { method: 'cash', amountCents: 2050 },
      { method: 'pix', amountCents: 4450 },
    ]);
  });

  test.each([
    ['', 'Enter the amount.'],
    ['65', 'This part leaves nothing for the last method.'],
  ])('the part %j is refused beside its field', (text, message) => {
    expect(parseSplit(text).error?.issues).toMatchObject([{ path: ['parts', 'cash'], message }]);
  });
});
