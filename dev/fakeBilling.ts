import type { Billing, BillingStatus } from '../src/adapters/types';

const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

export type FakeBillingStatus = 'trial' | 'active' | 'expired';

function createBillingStatus(status: FakeBillingStatus): BillingStatus {
  if (status === 'trial') {
    return { status };
  }
  const remainingMs = status === 'active' ? SUBSCRIPTION_PERIOD_MS : 0;
  return { status, expiresAt: new Date(Date.now() + remainingMs).toISOString() };
}

/** An app store that starts at `initialStatus`, and where a purchase gives 30 days. */
export function createFakeBilling(initialStatus: FakeBillingStatus = 'trial'): Billing {
  let billingStatus = createBillingStatus(initialStatus);
  return {
    getStatus: async () => billingStatus,
    restore: async () => billingStatus,
    async purchase() {
      billingStatus = createBillingStatus('active');
      return billingStatus;
    },
  };
}
