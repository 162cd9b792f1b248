import { DAY_MS } from '../../common/durations';
import type { Business } from '../api/business';
import { useServerNow } from '../features/connection';
import { useAccount } from './useAccount';

export interface SubscriptionState {
  status: Business['subscription']['status'];
  /** The end of the trial or of the paid period. */
  endsAt: string;
  /** Rounded up, so the last day counts as 1. */
  remainingDayCount: number;
}

/** The cached status outlives its period until the next snapshot, so the clock is checked too. */
export function useSubscription(): SubscriptionState | undefined {
  const subscription = useAccount().business?.subscription;
  const now = useServerNow();
  if (!subscription) {
    return undefined;
  }
  const { status, trialEndsAt, expiresAt } = subscription;
  const endsAt = status === 'active' && expiresAt ? expiresAt : trialEndsAt;
  const remainingDayCount = Math.ceil((Date.parse(endsAt) - now) / DAY_MS);
  return { status: remainingDayCount > 0 ? status : 'expired', endsAt, remainingDayCount };
}
