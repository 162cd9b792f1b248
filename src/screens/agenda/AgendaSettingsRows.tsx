import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useFetchNoticePageMutation } from '../../api/appointments';
import { Row, RowGroup } from '../../components';
import { showErrorToast } from '../../components/showErrorToast';

export function AgendaSettingsRows({ isOwner }: { isOwner: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [fetchNoticePage, { isLoading }] = useFetchNoticePageMutation();

  async function openNoticePage() {
    try {
      const { url } = await fetchNoticePage().unwrap();
      await Linking.openURL(url);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <RowGroup>
      {isOwner && (
        <Row
          icon={Utensils}
          label={t('agenda.settings.hours')}
          hint={t('agenda.settings.hoursHint')}
          onPress={() => navigation.navigate('OpeningHours')}
        />
      )}
      <Row
        icon={BellRing}
        tone="booking"
        label={t('agenda.settings.notices')}
        hint={t('agenda.settings.noticesHint')}
        isDisabled={isLoading}
        onPress={openNoticePage}
      />
    </RowGroup>
  );
}
