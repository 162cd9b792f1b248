import { useTranslation } from 'react-i18next';

import { Header } from '../../components';
import { Paywall } from './Paywall';

export function SubscriptionScreen() {
  const { t } = useTranslation();
  return <Paywall header={<Header leading="back" title={t('subscription.title')} />} />;
}
