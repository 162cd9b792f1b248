import { zodResolver } from '@hookform/resolvers/zod';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useGetAgendaQuery } from '../../api/appointments';
import { useBlockDayMutation } from '../../api/blockedDays';
import {
  DateTimeField,
  FormScreen,
  FormTextField,
  Header,
  Notice,
  showToast,
} from '../../components';
import { createOptionalTextSchema, useSubmit } from '../../forms';
import type { StackScreenProps } from '../../navigation/routes';
import { getWeekRange } from './calendarDates';

const MAX_REASON_LENGTH = 80;

const schema = z.object({ date: z.string(), reason: createOptionalTextSchema(MAX_REASON_LENGTH) });

export function BlockDayScreen({ route, navigation }: StackScreenProps<'BlockDay'>) {
  const { t } = useTranslation();
  const { today } = route.params;
  const [blockDay] = useBlockDayMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { date: today, reason: '' },
  });
  const { control, formState } = form;
  const date = useWatch({ control, name: 'date' });
  const days = useGetAgendaQuery(getWeekRange(date)).currentData;
  const count = days?.find((day) => day.date === date)?.appointments.length ?? 0;

  const submitForm = useSubmit(form, async (values) => {
    await blockDay(values).unwrap();
    showToast({ tone: 'success', title: t('agenda.blocked.title') });
    navigation.goBack();
  });

  return (
    <FormScreen
      header={<Header leading="back" title={t('agenda.blocked.block')} />}
      submitLabel={t('agenda.blocked.submit')}
      error={formState.errors.root?.message}
      isDirty={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={t('agenda.form.date')}
            hint={t('agenda.blocked.message')}
            error={fieldState.error?.message}
            value={field.value}
            minimumDate={today}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('common.optionalLabel', { label: t('agenda.blocked.reason') })}
        hint={t('agenda.blocked.reasonHint')}
      />
      {count > 0 && (
        <Notice
          tone="warning"
          icon={CalendarOff}
          message={t('agenda.blocked.bookings', { count })}
        />
      )}
    </FormScreen>
  );
}
