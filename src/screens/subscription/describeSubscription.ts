import { formatDate } from '../../../common/format';
import type { SubscriptionState } from '../../hooks/useSubscription';
import { i18n } from '../../i18n';

export function describeSubscription(subscription: SubscriptionState, timeZone: string): string {
  switch (subscription.status) {
    case 'trial':
      return i18n.t('subscription.status.trial', { count: subscription.remainingDayCount });
    case 'active':
      return i18n.t('subscription.status.active', {
        date: formatDate(subscription.endsAt, timeZone, i18n.language, 'numeric'),
      });
    case 'expired':
      return i18n.t('subscription.status.expired');
  }
}
