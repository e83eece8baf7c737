import type { Plan } from '@/services/billing/plans';

const MONTHS_PER_YEAR = 12;

export function formatPricePerMonth({ price, currencyCode }: Plan): string {
  const formatter = new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode });
  return formatter.format(price / MONTHS_PER_YEAR);
}

/** Rounded down, so that the paywall never overstates it. Zero unless both plans are on sale. */
export function computeYearlySavingPercent(plans: Plan[]): number {
  const yearlyPlan = plans.find((plan) => plan.id === 'yearly');
  const monthlyPlan = plans.find((plan) => plan.id === 'monthly');
  if (!yearlyPlan || !monthlyPlan) return 0;
  const pricePercent = (100 * yearlyPlan.price) / (monthlyPlan.price * MONTHS_PER_YEAR);
  return Math.max(0, Math.floor(100 - pricePercent));
}
