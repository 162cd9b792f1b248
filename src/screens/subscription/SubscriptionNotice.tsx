import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice, Touchable } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useSubscription } from '../../hooks/useSubscription';
import { spacing } from '../../theme';

const NOTICE_DAY_COUNT = 3;

/** Shown to the owner in the trial's last days and after expiry. It opens the subscription. */
export function SubscriptionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useAccount();
  const subscription = useSubscription();
  const isExpired = subscription?.status === 'expired';
  const isTrialEnding =
    subscription?.status === 'trial' && subscription.remainingDayCount <= NOTICE_DAY_COUNT;
  if (!isOwner || !(isExpired || isTrialEnding)) {
    return null;
  }
  const message = isExpired
    ? t('subscription.notice.expired')
    : t('subscription.notice.trial', { count: subscription.remainingDayCount });
  return (
    <Touchable
      aria-label={message}
      style={styles.notice}
      onPress={() => navigation.navigate('Subscription')}
    >
      <Notice tone={isExpired ? 'warning' : 'info'} icon={Crown} hasChevron message={message} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.lg } });
