import type { Appointment } from '../../api/appointments';
import type { BoardSnapshot } from '../../api/board';
import { Row } from '../../components';
import { describeAppointment, getAppearance, getCustomerName } from './describeAppointment';

interface AppointmentRowProps {
  appointment: Appointment;
  board: BoardSnapshot;
  onPress?(appointmentId: string): void;
}

export function AppointmentRow({ appointment, board, onPress }: AppointmentRowProps) {
  return (
    <Row
      {...getAppearance(appointment)}
      label={getCustomerName(appointment)}
      hint={describeAppointment(appointment, board)}
      onPress={onPress && (() => onPress(appointment.id))}
    />
  );
}
