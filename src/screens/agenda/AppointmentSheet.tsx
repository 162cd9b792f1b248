import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  capitalize,
  formatDate,
  formatIsoDate,
  formatPhone,
  formatTime,
  joinDetails,
} from '../../../common/format';
import {
  useCancelAppointmentMutation,
  useCheckInAppointmentMutation,
  type Appointment,
  type EditScope,
} from '../../api/appointments';
import type { BoardSnapshot } from '../../api/board';
import { getErrorMessage } from '../../api/formErrors';
import { Button, IconTile, Notice, Row, RowGroup, Sheet, showToast, Text } from '../../components';
import { ContactButtons } from '../../components/ContactButtons';
import {
  describeAppointment,
  describeRecurrence,
  getAppearance,
  getCustomerName,
  hasBeenCalled,
} from './describeAppointment';

interface AppointmentSheetProps {
  appointment: Appointment;
  board: BoardSnapshot;
  onClose(): void;
}

export function AppointmentSheet({ appointment, board, onClose }: AppointmentSheetProps) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const [checkIn, checkInState] = useCheckInAppointmentMutation();
  const [cancel, cancelState] = useCancelAppointmentMutation();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);

  const { id, start, phone, recurrence, skippedDates, ticketCode, ticketState } = appointment;
  const { timezone, name: businessName } = board.business;
  const name = getCustomerName(appointment);
  const date = formatDate(start, timezone, i18n.language);
  const error = isConfirmingCancel ? cancelState.error : checkInState.error;
  const canCheckIn =
    appointment.dayKey === board.dayKey &&
    appointment.state === 'booked' &&
    (ticketState ?? 'waiting') === 'waiting';

  async function submitCheckIn() {
    const { data } = await checkIn(id);
    if (data) {
      onClose();
      const title = t('agenda.details.checkedIn', { name, code: data.ticketCode });
      showToast({ tone: 'success', title });
    }
  }

  async function submitCancellation(scope: EditScope) {
    if ((await cancel({ id, scope })).data) {
      onClose();
      showToast({ tone: 'success', title: t('agenda.details.cancelled'), message: name });
    }
  }

  const renderCancelButton = (scope: EditScope, label: string) => (
    <Button
      label={label}
      variant="danger"
      isLoading={cancelState.isLoading && cancelState.originalArgs?.scope === scope}
      onPress={() => submitCancellation(scope)}
    />
  );
  const cancelButtons = (
    <>
      {renderCancelButton(
        'this',
        t(recurrence ? 'agenda.details.cancelThis' : 'agenda.details.cancelSingle'),
      )}
      {!!recurrence && renderCancelButton('following', t('agenda.details.cancelFollowing'))}
      <Button
        label={t('agenda.details.keep')}
        variant="secondary"
        onPress={() => setIsConfirmingCancel(false)}
      />
    </>
  );
  const checkInButton = canCheckIn && (
    <Button
      label={t('agenda.details.checkIn')}
      icon={UserCheck}
      variant="success"
      size="large"
      isLoading={checkInState.isLoading}
      onPress={submitCheckIn}
    />
  );
  const facts = joinDetails(
    capitalize(date),
    t('board.minutes', { minuteCount: appointment.durationMin }),
    ticketCode && t('agenda.details.ticket', { code: ticketCode }),
  );

  return (
    <Sheet
      title={name}
      subtitle={describeAppointment(appointment, board)}
      leading={<IconTile {...getAppearance(appointment)} />}
      error={error && getErrorMessage(error)}
      footer={isConfirmingCancel ? cancelButtons : checkInButton}
      onClose={onClose}
    >
      <Text color="textSecondary">
        {facts}
        {!!phone && `\n${formatPhone(phone)}`}
      </Text>
      {isConfirmingCancel ? (
        <Notice tone="warning" icon={CalendarX} message={t('agenda.details.cancelWarning')} />
      ) : (
        <>
          <RowGroup>
            {!!recurrence && (
              <Row
                icon={Repeat}
                tone="info"
                label={describeRecurrence(recurrence)}
                hint={
                  skippedDates.length === 0
                    ? undefined
                    : t('agenda.details.skippedDates', {
                        dates: skippedDates
                          .map((day) => formatIsoDate(day, i18n.language, 'dayMonth'))
                          .join(', '),
                      })
                }
              />
            )}
            <Row
              icon={Pencil}
              tone="neutral"
              label={t('agenda.details.edit')}
              onPress={() => {
                onClose();
                navigation.navigate('BookingForm', { date: appointment.dayKey, appointment });
              }}
            />
            {!hasBeenCalled(appointment) && (
              <Row
                icon={CalendarX}
                tone="danger"
                label={t('agenda.details.cancel')}
                onPress={() => setIsConfirmingCancel(true)}
              />
            )}
          </RowGroup>
          {!!phone && (
            <ContactButtons
              phone={phone}
              message={t('agenda.details.message', {
                name,
                businessName,
                date,
                time: formatTime(start, timezone),
                url: appointment.bookingUrl,
              })}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
