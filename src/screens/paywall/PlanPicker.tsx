import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { PLAN_IDS } from '@/services/billing/plans';
import { spacing } from '@/theme';

import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';
import { computeYearlySavingPercent } from './planPricing';
import type { PlanSelection } from './usePlanSelection';

function PlanPickerSkeleton() {
  return (
    <Skeleton>
      {PLAN_IDS.map((planId) => (
        <Card key={planId} style={styles.skeletonOption}>
          <SkeletonBlock width="30%" />
          <SkeletonBlock width="55%" height={10} />
        </Card>
      ))}
    </Skeleton>
  );
}

interface PlanPickerProps {
  selection: PlanSelection;
  isDisabled: boolean;
}

export function PlanPicker({ selection, isDisabled }: PlanPickerProps) {
  const { t } = useTranslation();
  const { plans, selectedPlan, isLoading, selectPlan } = selection;

  if (isLoading) return <PlanPickerSkeleton />;
  if (!selectedPlan) return null;
  return (
    <View role="radiogroup" aria-label={t('paywall.choosePlan')} style={styles.options}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          yearlySavingPercent={computeYearlySavingPercent(plans)}
          isSelected={plan === selectedPlan}
          isDisabled={isDisabled}
          onSelect={() => selectPlan(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  skeletonOption: { height: PLAN_OPTION_HEIGHT, gap: spacing.sm },
});
