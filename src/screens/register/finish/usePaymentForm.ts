import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { formatAmount } from '../../../../common/money';
import type { Service } from '../../../api/services';
import {
  paymentFormSchema,
  sumPrices,
  type PaymentFormInput,
  type PaymentFormOutput,
  type PricedService,
} from './payment';

export type PaymentForm = UseFormReturn<PaymentFormInput, unknown, PaymentFormOutput>;

const EMPTY_VALUES: PaymentFormInput = {
  services: [],
  methods: [],
  total: formatAmount(0),
  parts: { cash: '', pix: '', debit: '', credit: '' },
};

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Selects `services`, and resets the total to their prices. */
export function selectServices(form: PaymentForm, services: PricedService[]): void {
  const options = { shouldValidate: form.formState.isSubmitted };
  form.setValue('services', services, options);
  form.setValue('total', formatAmount(sumPrices(services)), options);
}

/** Selects the booked service or the only one. A refetch updates the total unless it was typed. */
export function usePaymentForm(
  services: Service[] | undefined,
  bookedServiceId: string | null | undefined,
): PaymentForm {
  const form = useForm({ resolver: zodResolver(paymentFormSchema), defaultValues: EMPTY_VALUES });

  useEffect(() => {
    if (services) {
      const { services: previousServices, total } = form.getValues();
      const isTotalTyped = total !== formatAmount(sumPrices(previousServices));
      const serviceIds =
        previousServices.length > 0 ? previousServices.map(({ id }) => id) : [bookedServiceId];
      const selectedServices = services.filter(({ id }) => serviceIds.includes(id));
      selectServices(form, services.length === 1 ? services : selectedServices);
      if (isTotalTyped) {
        form.setValue('total', total);
      }
    }
  }, [form, services, bookedServiceId]);

  return form;
}
