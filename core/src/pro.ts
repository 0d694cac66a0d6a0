/** The Pro plans, and when a subscription is checked with its store. */
import { DAY_MS, HOUR_MS, later } from './calendar';

export const STORES = ['appStore', 'googlePlay'] as const;
export type Store = (typeof STORES)[number];

export const PLAN_IDS = ['yearly', 'monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** Both stores use the same product IDs. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'runback_pro_yearly',
  monthly: 'runback_pro_monthly',
};

/** How long after `expiresAt` a subscription stays active while its store cannot be reached. */
export const OUTAGE_GRACE_MS = 3 * DAY_MS;

/** Both stores retry a failed renewal payment for up to 60 days. */
const BILLING_RETRY_MS = 60 * DAY_MS;

export function findPlanId(productId: string | undefined): PlanId | undefined {
  return PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId);
}

/** Returns `null` once the subscription can no longer recover without a new purchase. */
export function getNextCheckTime(expiresAt: Date, now: Date): Date | null {
  const remainingMs = expiresAt.getTime() - now.getTime();
  if (remainingMs > 0) return later(now, Math.min(remainingMs, DAY_MS));
  if (remainingMs > -DAY_MS) return later(now, HOUR_MS);
  return remainingMs > -BILLING_RETRY_MS ? later(now, DAY_MS) : null;
}

/** Rounded down, so that the Paywall never overstates it. Returns 0 when the yearly plan is not cheaper. */
export function getYearlySavingPercent(monthlyPrice: number, yearlyPrice: number): number {
  const twelveMonthsMicros = 12 * Math.round(monthlyPrice * 1e6);
  const savingMicros = twelveMonthsMicros - Math.round(yearlyPrice * 1e6);
  return savingMicros > 0 ? Math.floor((100 * savingMicros) / twelveMonthsMicros) : 0;
}
