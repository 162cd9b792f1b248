import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters';
import { NETWORK_ERROR } from '../../api/errors';
import { useReportSubscriptionMutation } from '../../api/subscription';
import { showToast } from '../../components';
import { useIsOffline } from '../../features/connection';
import { translateErrorCode } from '../../i18n';

type BillingAction = 'purchase' | 'restore';

/** Runs a store action, and reports an active subscription to the server. */
export function usePurchase() {
  const { t } = useTranslation();
  const { billing } = useAdapters();
  const isOffline = useIsOffline();
  const [reportSubscription] = useReportSubscriptionMutation();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [runningAction, setRunningAction] = useState<BillingAction | null>(null);
  const [error, setError] = useState<string>();

  useEffect(() => {
    // After a failure here the buttons stay, and pressing one shows the store's error.
    billing.getStatus().then(
      ({ status }) => setIsUnavailable(status === 'unavailable'),
      () => setIsUnavailable(false),
    );
  }, [billing]);

  /** Resolves to the error message, if there is one. */
  async function performAction(action: BillingAction): Promise<string | undefined> {
    if (isOffline) {
      return translateErrorCode(NETWORK_ERROR.code);
    }
    const result = await billing[action]().catch(() => undefined);
    if (!result) {
      return t('subscription.errors.store');
    }
    setIsUnavailable(result.status === 'unavailable');
    if (result.status !== 'active') {
      // A purchase that leaves the status unchanged was cancelled by the user.
      return action === 'restore' ? t('subscription.errors.nothingToRestore') : undefined;
    }
    if ((await reportSubscription(result)).error) {
      return t('subscription.errors.report');
    }
    showToast({ title: t('subscription.activated'), tone: 'success' });
    return undefined;
  }

  async function runAction(action: BillingAction): Promise<void> {
    setError(undefined);
    setRunningAction(action);
    setError(await performAction(action));
    setRunningAction(null);
  }

  return { isUnavailable, runningAction, error, runAction };
}
