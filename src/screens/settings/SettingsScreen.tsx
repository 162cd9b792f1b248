import { useTranslation } from 'react-i18next';

import { Header, ScrollScreen } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { AccountSection } from './AccountSection';
import { AlertsSection } from './AlertsSection';
import { BusinessSection } from './BusinessSection';
import { DeviceSection } from './DeviceSection';
import { ModulesSection } from './ModulesSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { member, business } = useAccount();
  return (
    <ScrollScreen
      header={<Header leading="menu" title={t('settings.title')} subtitle={business?.name} />}
    >
      {member?.role === 'owner' && business && (
        <>
          <BusinessSection business={business} />
          <ModulesSection business={business} />
          <AlertsSection business={business} />
        </>
      )}
      <DeviceSection />
      <AccountSection />
    </ScrollScreen>
  );
}
