import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';

import { Header, Row, RowGroup, ScrollScreen } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { AccountSection } from './AccountSection';
import { AlertsSection } from './AlertsSection';
import { BusinessSection } from './BusinessSection';
import { DeviceSection } from './DeviceSection';
import { ModulesSection } from './ModulesSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business, isOwner } = useAccount();
  return (
    <ScrollScreen
      header={<Header leading="menu" title={t('settings.title')} subtitle={business?.name} />}
    >
      {isOwner && business && (
        <>
          <BusinessSection business={business} />
          <ModulesSection business={business} />
          <AlertsSection business={business} />
        </>
      )}
      <DeviceSection />
      <RowGroup>
        <Row
          icon={CircleQuestionMark}
          label={t('help.title')}
          hint={t('help.settingsHint')}
          onPress={() => navigation.navigate('Drawer', { screen: 'Help' })}
        />
      </RowGroup>
      <AccountSection />
    </ScrollScreen>
  );
}
