import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import QrCode from 'lucide-react-native/icons/qr-code';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Notice, Row, RowGroup, ScrollScreen } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useSubscription } from '../../hooks/useSubscription';
import { describeSubscription } from './describeSubscription';
import { PurchaseActions } from './PurchaseActions';

const BENEFITS = [
  { name: 'link', icon: QrCode },
  { name: 'notices', icon: BellRing },
  { name: 'displays', icon: Tv },
  { name: 'booking', icon: CalendarDays },
] as const;

const TONES_BY_STATUS = { trial: 'brand', active: 'success', expired: 'warning' } as const;

/** A whole screen: the subscription's status, what it includes and, for the owner, the purchase. */
export function Paywall({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const { business, isOwner } = useAccount();
  const subscription = useSubscription();
  if (!subscription || !business) {
    return null;
  }
  const { status } = subscription;
  return (
    <ScrollScreen header={header} footer={isOwner && status !== 'active' && <PurchaseActions />}>
      <View>
        <EmptyState
          icon={status === 'expired' ? Lock : Crown}
          tone={TONES_BY_STATUS[status]}
          title={describeSubscription(subscription, business.timezone)}
          message={t(`subscription.message.${status}`)}
        />
        {!isOwner && <Notice tone="info" message={t('subscription.askOwner')} />}
      </View>
      <RowGroup title={t('subscription.included')}>
        {BENEFITS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            label={t(`subscription.benefits.${name}.label`)}
            hint={t(`subscription.benefits.${name}.hint`)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
