import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { useAccount } from '../../hooks/useAccount';

/** Booking needs opening hours, so this asks for them. */
export function MissingHours() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useAccount();
  const action = {
    label: t('agenda.noHours.action'),
    onPress: () => navigation.navigate('OpeningHours'),
  };
  return (
    <EmptyState
      icon={Clock}
      title={t('agenda.noHours.title')}
      message={t(isOwner ? 'agenda.noHours.message' : 'agenda.noHours.attendantMessage')}
      action={isOwner ? action : undefined}
    />
  );
}
