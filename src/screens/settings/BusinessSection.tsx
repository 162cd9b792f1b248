import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Crown from 'lucide-react-native/icons/crown';
import Store from 'lucide-react-native/icons/store';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import type { Business } from '../../api/business';
import { Row, RowGroup } from '../../components';
import { useSubscription } from '../../hooks/useSubscription';
import { describeSubscription } from '../subscription/describeSubscription';
import { describeOpeningHours } from './hours/describeHours';

export function BusinessSection({ business }: { business: Business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subscription = useSubscription();
  return (
    <RowGroup title={t('settings.sections.business')}>
      <Row
        icon={Store}
        label={t('settings.profile.title')}
        hint={t('settings.profile.hint')}
        onPress={() => navigation.navigate('BusinessProfile')}
      />
      <Row
        icon={Clock}
        label={t('hours.title')}
        hint={describeOpeningHours(business.openingHours)}
        onPress={() => navigation.navigate('OpeningHours')}
      />
      <Row
        icon={Users}
        label={t('team.title')}
        hint={t('team.hint')}
        onPress={() => navigation.navigate('Team')}
      />
      <Row
        icon={Tv}
        label={t('display.title')}
        hint={t('display.settingsHint')}
        onPress={() => navigation.navigate('Drawer', { screen: 'Displays' })}
      />
      <Row
        icon={Crown}
        tone={subscription?.status === 'expired' ? 'warning' : 'brand'}
        label={t('subscription.title')}
        hint={subscription && describeSubscription(subscription, business.timezone)}
        onPress={() => navigation.navigate('Subscription')}
      />
    </RowGroup>
  );
}
