import { z } from 'zod';

import { sumCents } from '../../../../common/money';
import type { ServiceRecordFields } from '../../../api/register';
import type { Service } from '../../../api/services';
import {
  amountSchema,
  PAYMENT_METHODS,
  positiveAmountSchema,
  type PaymentMethod,
} from '../../../components/money';
import { withMessage } from '../../../forms';
import { i18n } from '../../../i18n';

export interface Payment {
  method: PaymentMethod;
  amountCents: number;
}

export type PricedService = Pick<Service, 'id' | 'priceCents'>;

/** With several `methods`, each takes its text in `parts`, and the last takes the remainder. */
export const paymentFormSchema = z
  .object({
    services: z.array(z.custom<PricedService>()).min(1, withMessage('finish.errors.noService')),
    methods: z.array(z.enum(PAYMENT_METHODS)).min(1, withMessage('finish.errors.noMethod')),
    total: amountSchema,
    parts: z.record(z.enum(PAYMENT_METHODS), z.string()),
  })
  .transform(({ services, methods, total, parts }, context) => {
    const payments: Payment[] = [];
    let remainingCents = total;
    for (const method of methods.slice(0, -1)) {
      const part = positiveAmountSchema.safeParse(parts[method]);
      if (!part.success || part.data >= remainingCents) {
        const message = part.error?.issues[0]?.message ?? i18n.t('finish.errors.partTooLarge');
        context.addIssue({ code: 'custom', path: ['parts', method], message });
        return z.NEVER;
      }
      payments.push({ method, amountCents: part.data });
      remainingCents -= part.data;
    }
    payments.push(...methods.slice(-1).map((method) => ({ method, amountCents: remainingCents })));
    return { services, payments, totalCents: total };
  });

export type PaymentFormInput = z.input<typeof paymentFormSchema>;
export type PaymentFormOutput = z.output<typeof paymentFormSchema>;

export function sumPrices(services: readonly PricedService[]): number {
  return sumCents(services.map((service) => service.priceCents));
}

/**
 * The payments fill the services in order, so a discount or a surcharge falls on the last ones.
 * A service that is left with nothing still gets a record, so that statistics count it.
 */
export function buildServiceRecords(
  services: readonly PricedService[],
  payments: readonly Payment[],
): ServiceRecordFields[] {
  const balances = payments.map((payment) => ({ ...payment }));
  return services.flatMap(({ id: serviceId, priceCents }, index) => {
    const records: ServiceRecordFields[] = [];
    let dueCents = index === services.length - 1 ? Infinity : priceCents;
    for (const balance of balances) {
      const paidCents = Math.min(dueCents, balance.amountCents);
      const isUnpaid = records.length === 0 && balance === balances[balances.length - 1];
      if (paidCents > 0 || isUnpaid) {
        records.push({ serviceId, priceCents: paidCents, method: balance.method });
      }
      balance.amountCents -= paidCents;
      dueCents -= paidCents;
    }
    return records;
  });
}
