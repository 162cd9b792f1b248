import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { joinDetails } from '../../../common/format';
import { formatAmount, formatMoney } from '../../../common/money';
import type { ServiceRecord } from '../../api/register';
import type { Service } from '../../api/services';
import { ChoiceChips, Field, IconTile } from '../../components';
import {
  amountSchema,
  MoneyField,
  PAYMENT_METHODS,
  PaymentMethodPicker,
} from '../../components/money';
import { hasChanges, useChangedValues, useSubmit } from '../../forms';
import { MOVEMENT_TILES } from './describeRegister';
import { FormSheet } from './FormSheet';
import { useRegisterChange } from './useRegisterChange';

const serviceRecordSchema = z.object({
  serviceId: z.string(),
  priceCents: amountSchema,
  method: z.enum(PAYMENT_METHODS),
});

interface ServiceRecordSheetProps {
  record: ServiceRecord;
  services: Service[];
  onClose(): void;
}

export function ServiceRecordSheet({ record, services, onClose }: ServiceRecordSheetProps) {
  const { t } = useTranslation();
  const submitChange = useRegisterChange(onClose);
  const pickChangedValues = useChangedValues(record);
  const { registerId, serviceId, method } = record;
  const form = useForm({
    resolver: zodResolver(serviceRecordSchema),
    defaultValues: { serviceId, method, priceCents: formatAmount(record.priceCents) },
  });
  const { control } = form;

  const serviceOptions = services.map(({ id, name }) => ({ value: id, label: name }));
  if (!services.some(({ id }) => id === serviceId)) {
    serviceOptions.push({ value: serviceId, label: record.serviceName });
  }

  const describeRecord = (entry: ServiceRecord) => ({
    name: `${entry.ticketCode} ${entry.serviceName}`,
    amount: formatMoney(entry.priceCents),
  });

  const submitForm = useSubmit(form, async (values) => {
    const changes = pickChangedValues(values);
    if (!hasChanges(changes)) {
      return onClose();
    }
    const service = services.find(({ id }) => id === values.serviceId);
    const entry = { ...record, ...values, serviceName: service?.name ?? record.serviceName };
    return submitChange(
      { action: 'editServiceRecord', registerId, entry, changes },
      t('register.changes.edited', describeRecord(entry)),
    );
  });

  const deleteRecord = () =>
    submitChange(
      { action: 'deleteServiceRecord', registerId, entry: record },
      t('register.changes.deleted', describeRecord(record)),
    );

  return (
    <FormSheet
      form={form}
      title={t('register.serviceRecord.title')}
      subtitle={joinDetails(
        record.ticketCode,
        record.customerName,
        t('register.serviceRecord.servedBy', { name: record.attendantName }),
      )}
      leading={<IconTile {...MOVEMENT_TILES[method]} />}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      onDelete={deleteRecord}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="method"
        render={({ field: { value, onChange } }) => (
          <Field label={t('money.paymentMethod')}>
            <PaymentMethodPicker
              label={t('money.paymentMethod')}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
      <MoneyField control={control} name="priceCents" label={t('money.amount')} />
      <Controller
        control={control}
        name="serviceId"
        render={({ field }) => (
          <ChoiceChips
            label={t('register.serviceRecord.service')}
            options={serviceOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}
