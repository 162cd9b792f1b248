import { memo } from 'react';

import type { Appointment } from '../../api/appointments';
import { Row } from '../../components';
import { getAppearance, getCustomerName } from './describeAppointment';

interface AppointmentRowProps {
  appointment: Appointment;
  details: string;
  onPress?(appointmentId: string): void;
}

function AppointmentRowView({ appointment, details, onPress }: AppointmentRowProps) {
  return (
    <Row
      {...getAppearance(appointment)}
      label={getCustomerName(appointment)}
      hint={details}
      onPress={onPress && (() => onPress(appointment.id))}
    />
  );
}

export const AppointmentRow = memo(AppointmentRowView);
