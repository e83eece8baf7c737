import type { PlanId } from '@/api/billing';

import type { StoreProduct } from '../../../modules/store-billing';

/** In display order. */
export const PLAN_IDS: PlanId[] = ['yearly', 'monthly'];

export interface Plan extends StoreProduct {
  id: PlanId;
}

export function getProductId(planId: PlanId): string {
  return `app.watchfloor.pro.${planId}`;
}

export function convertProductsToPlans(products: StoreProduct[]): Plan[] {
  return PLAN_IDS.flatMap((id) => {
    const product = products.find((candidate) => candidate.id === getProductId(id));
    return product ? [{ ...product, id }] : [];
  });
}
