import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { formatPhone } from '../../../common/format';
import {
  useCreateAppointmentMutation,
  useGetSlotsQuery,
  useUpdateAppointmentMutation,
  type Appointment,
  type EditScope,
} from '../../api/appointments';
import type { BoardSnapshot } from '../../api/board';
import { isOutcomeUnknown, toApiError } from '../../api/errors';
import type { Service } from '../../api/services';
import { selectPreferences } from '../../features/preferences';
import { useChangedValues, useSubmit } from '../../forms';
import { useRefetchOnBusinessChange } from '../../hooks/useRefetchOnBusinessChange';
import type { MemberStackParamList } from '../../navigation/routes';
import { useAppSelector } from '../../store';
import { findChosenItem } from '../board/boardModel';
import { bookingFormSchema, type BookingFormInput } from './bookingFormSchema';

export type BookingFormOptions = MemberStackParamList['BookingForm'] & {
  board: BoardSnapshot;
  services: Service[];
  onSaved(appointment: Appointment, scope: EditScope): void;
};

function buildDefaultValues(options: BookingFormOptions, queueId: string): BookingFormInput {
  const { appointment, date, board, services } = options;
  return {
    customerName: appointment?.customerName ?? '',
    phone: formatPhone(appointment?.phone ?? ''),
    queueId: appointment?.queueId ?? queueId,
    serviceId: appointment?.serviceId ?? services[0]?.id ?? '',
    date: appointment || date > board.dayKey ? date : board.dayKey,
    start: appointment?.start ?? options.start ?? '',
    recurrence: appointment?.recurrence ?? null,
    scope: appointment?.seriesId ? 'this' : 'following',
  };
}

export function useBookingForm(options: BookingFormOptions) {
  const { appointment, board, onSaved } = options;
  const [createAppointment] = useCreateAppointmentMutation();
  const [updateAppointment] = useUpdateAppointmentMutation();
  const pickChangedValues = useChangedValues(appointment);
  const boardQueue = findChosenItem(board.queues, useAppSelector(selectPreferences).queueId);
  const form = useForm({
    resolver: zodResolver(bookingFormSchema),
    defaultValues: buildDefaultValues(options, boardQueue?.id ?? ''),
  });
  const [queueId, serviceId, date] = useWatch({
    control: form.control,
    name: ['queueId', 'serviceId', 'date'],
  });

  const slotsQuery = useGetSlotsQuery({ queueId, serviceId, date, appointmentId: appointment?.id });
  useRefetchOnBusinessChange(slotsQuery.refetch);
  const slots = slotsQuery.currentData;
  // The server offers no past time, but a booking may keep the one that it has.
  const ownStart = appointment?.dayKey === date ? appointment.start : undefined;
  // A request with no answer may have taken its slot. Resending it unchanged is idempotent.
  const [unconfirmedSlot, setUnconfirmedSlot] = useState<{ date: string; start: string }>();
  const unconfirmedStart = unconfirmedSlot?.date === date ? unconfirmedSlot.start : undefined;
  const starts = useMemo(() => {
    const keptStarts = [ownStart, unconfirmedStart].filter((start) => start !== undefined);
    return slots && [...new Set([...keptStarts, ...slots.map((slot) => slot.start)])].sort();
  }, [slots, ownStart, unconfirmedStart]);

  // Keeps the chosen time only while it is offered, in the server's spelling of that instant.
  useEffect(() => {
    if (starts) {
      const chosenTime = Date.parse(form.getValues('start'));
      form.setValue('start', starts.find((start) => Date.parse(start) === chosenTime) ?? '');
    }
  }, [form, starts]);

  const submitForm = useSubmit(form, async (values) => {
    const { customerName, phone, start, scope } = values;
    const recurrence = scope === 'following' ? values.recurrence : undefined;
    const body = { queueId, serviceId, customerName, phone, start, recurrence };
    const request = appointment
      ? updateAppointment({ id: appointment.id, scope, ...pickChangedValues(body) })
      : createAppointment(body);
    const { data, error } = await request;
    if (!data) {
      if (isOutcomeUnknown(toApiError(error))) {
        setUnconfirmedSlot({ date, start });
        form.setValue('start', start);
      } else {
        setUnconfirmedSlot(undefined);
        slotsQuery.refetch();
      }
      throw error;
    }
    onSaved(data, scope);
  });

  return { form, submitForm, slotsQuery: { ...slotsQuery, currentData: starts } };
}
