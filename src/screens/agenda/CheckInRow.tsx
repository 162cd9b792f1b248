import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { useCheckInAppointmentMutation } from '../../api/appointments';
import { Row } from '../../components';
import { showErrorToast } from '../../components/showErrorToast';

interface CheckInRowProps {
  appointmentId: string;
  isDisabled: boolean;
  onPress(): void;
}

/** The ticket menu's row for a booked customer who has not checked in. */
export function CheckInRow({ appointmentId, isDisabled, onPress }: CheckInRowProps) {
  const { t } = useTranslation();
  const [checkIn] = useCheckInAppointmentMutation();

  async function submitCheckIn() {
    onPress();
    const { error } = await checkIn(appointmentId);
    if (error) {
      showErrorToast(error);
    }
  }

  return (
    <Row
      icon={UserCheck}
      tone="success"
      label={t('agenda.details.checkIn')}
      hasChevron={false}
      isDisabled={isDisabled}
      onPress={submitCheckIn}
    />
  );
}
