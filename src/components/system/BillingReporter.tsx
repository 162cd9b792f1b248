import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../../adapters';
import { useReportSubscriptionMutation } from '../../api/subscription';
import { useIsOffline } from '../../features/connection';
import { useAccount } from '../../hooks/useAccount';

/** Reports the store's renewals and lapses whenever the owner's app opens or reconnects. */
export function BillingReporter() {
  const { billing } = useAdapters();
  const [reportSubscription] = useReportSubscriptionMutation();
  const { isOwner } = useAccount();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOwner || isOffline) {
      return undefined;
    }
    async function reportBillingStatus() {
      // A store that fails now is asked again at the next start, foreground or reconnect.
      const billingStatus = await billing.getStatus().catch(() => undefined);
      if (billingStatus?.status === 'active' || billingStatus?.status === 'expired') {
        reportSubscription(billingStatus);
      }
    }
    void reportBillingStatus();
    const listener = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void reportBillingStatus();
      }
    });
    return () => listener.remove();
  }, [billing, isOffline, isOwner, reportSubscription]);

  return null;
}
