import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatTime } from '../../../common/format';
import {
  ChoiceChips,
  ChoiceField,
  DateTimeField,
  FormScreen,
  FormTextField,
  Notice,
  QueryState,
  SkeletonBlock,
} from '../../components';
import { createNextFieldProps } from '../../forms';
import {
  CUSTOMER_NAME_INPUT_PROPS,
  CUSTOMER_PHONE_INPUT_PROPS,
} from '../../forms/customerInputProps';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { EDIT_SCOPES, RECURRENCE_DAYS } from './bookingFormSchema';
import { describeRecurrence } from './describeAppointment';
import { useBookingForm, type BookingFormOptions } from './useBookingForm';

export function BookingForm({ header, ...options }: BookingFormOptions & { header: ReactNode }) {
  const { appointment, board, services } = options;
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { form, submitForm, slotsQuery } = useBookingForm(options);
  const { control, formState } = form;
  const { errors } = formState;
  const [queueId, serviceId, date, recurrence, scope] = useWatch({
    control,
    name: ['queueId', 'serviceId', 'date', 'recurrence', 'scope'],
  });
  const asEdit = { shouldDirty: true };

  // A booking keeps its service after that service is deleted.
  const ownService = appointment && {
    id: appointment.serviceId,
    name: appointment.serviceName,
    durationMin: appointment.durationMin,
  };
  const serviceOptions = [
    ...(ownService ? [ownService] : []),
    ...services.filter(({ id }) => id !== ownService?.id),
  ].map(({ id, name, durationMin }) => ({
    value: id,
    label: `${name} · ${t('board.minutes', { minuteCount: durationMin })}`,
  }));

  return (
    <FormScreen
      header={header}
      submitLabel={t(appointment ? 'common.save' : 'agenda.form.submit')}
      error={errors.root?.message ?? errors.start?.message}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      {!!appointment?.seriesId && (
        <ChoiceChips
          label={t('agenda.scope.label')}
          options={EDIT_SCOPES.map((value) => ({ value, label: t(`agenda.scope.${value}`) }))}
          value={scope}
          onChange={(value) => form.setValue('scope', value)}
        />
      )}
      <FormTextField
        control={control}
        name="customerName"
        label={t('agenda.form.name')}
        {...CUSTOMER_NAME_INPUT_PROPS}
        {...createNextFieldProps(form, 'phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('common.optionalLabel', { label: t('board.form.phone') })}
        {...CUSTOMER_PHONE_INPUT_PROPS}
      />
      <ChoiceField
        label={t('agenda.form.service')}
        options={serviceOptions}
        value={serviceId}
        onChange={(value) => form.setValue('serviceId', value, asEdit)}
      />
      {board.queues.length > 1 && (
        <ChoiceChips
          label={t('agenda.form.queue')}
          options={board.queues.map(({ id, name }) => ({ value: id, label: name }))}
          value={queueId}
          onChange={(value) => form.setValue('queueId', value, asEdit)}
        />
      )}
      <DateTimeField
        mode="date"
        label={t('agenda.form.date')}
        value={date}
        minimumDate={board.dayKey}
        onChange={(value) => {
          if (value !== date) {
            form.setValue('date', value, asEdit);
            form.setValue('start', '');
          }
        }}
      />
      {scope === 'following' && (
        <ChoiceField
          label={t('agenda.recurrence.label')}
          hint={recurrence ? t('agenda.recurrence.hint') : undefined}
          options={[null, ...RECURRENCE_DAYS].map((value) => ({
            value,
            label: describeRecurrence(value),
          }))}
          value={recurrence}
          onChange={(value) => form.setValue('recurrence', value, asEdit)}
        />
      )}
      <QueryState query={slotsQuery} skeleton={<SkeletonBlock height={132} />}>
        {(starts) =>
          starts.length === 0 ? (
            <Notice tone="warning" icon={CalendarX} message={t('agenda.form.noSlots')} />
          ) : (
            <Controller
              control={control}
              name="start"
              render={({ field }) => (
                <ChoiceChips
                  label={t('agenda.form.time')}
                  columnCount={isNarrow ? 3 : 4}
                  options={starts.map((value) => ({
                    value,
                    label: formatTime(value, board.business.timezone),
                  }))}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          )
        }
      </QueryState>
    </FormScreen>
  );
}
