import { useState } from 'react';

import type { Appointment } from '../../api/appointments';
import type { BoardSnapshot } from '../../api/board';
import { AppointmentSheet } from './AppointmentSheet';

/** The sheet of one booking of `days`, which follows that booking's changes. */
export function useAppointmentSheet(
  days: { appointments: Appointment[] }[] | undefined,
  board: BoardSnapshot,
) {
  const [appointmentId, setAppointmentId] = useState<string | null>(null);
  const appointment = days
    ?.flatMap(({ appointments }) => appointments)
    .find(({ id }) => id === appointmentId);
  if (appointmentId !== null && !appointment) {
    // Another device moved the booking. Browsing to its new week must not reopen the sheet.
    setAppointmentId(null);
  }
  return {
    openAppointment: setAppointmentId,
    appointmentSheet: appointment && (
      <AppointmentSheet
        appointment={appointment}
        board={board}
        onClose={() => setAppointmentId(null)}
      />
    ),
  };
}
