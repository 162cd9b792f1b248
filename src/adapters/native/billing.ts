import type { Billing, BillingStatus } from '../types';

async function getUnavailableStatus(): Promise<BillingStatus> {
  return { status: 'unavailable' };
}

/** The app links no store billing library, so a release build cannot sell or restore. */
export const billing: Billing = {
  getStatus: getUnavailableStatus,
  purchase: getUnavailableStatus,
  restore: getUnavailableStatus,
};
