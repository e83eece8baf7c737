import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { PlanId } from '@/api/billing';
import { useServices } from '@/services/appServices';
import type { Plan } from '@/services/billing/plans';

export interface PlanSelection {
  plans: Plan[];
  /** Undefined while loading, after a store error, and when no plan is on sale. */
  selectedPlan: Plan | undefined;
  isLoading: boolean;
  selectPlan(planId: PlanId): void;
  reloadPlans(): void;
}

export function usePlanSelection(): PlanSelection {
  const { billing } = useServices();
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const [selectedPlanId, selectPlan] = useState<PlanId>();
  const plans = plansQuery.data ?? [];

  return {
    plans,
    selectedPlan: plans.find((plan) => plan.id === selectedPlanId) ?? plans[0],
    isLoading: plans.length === 0 && plansQuery.isFetching,
    selectPlan,
    reloadPlans: plansQuery.refetch,
  };
}
