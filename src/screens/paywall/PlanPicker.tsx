import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlanId } from '@/api/billing';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useServices } from '@/services/appServices';
import { PLAN_IDS } from '@/services/billing/plans';
import { sizes, spacing, typography } from '@/theme';

import { CheckoutMessage } from './CheckoutMessage';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';
import { computeYearlySavingPercent } from './planPricing';
import type { Checkout } from './useCheckout';

function PlanPickerSkeleton() {
  return (
    <Skeleton>
      {PLAN_IDS.map((planId) => (
        <Card key={planId} style={styles.skeletonOption}>
          <SkeletonBlock width="30%" />
          <SkeletonBlock width="55%" height={10} />
        </Card>
      ))}
      <Card style={styles.skeletonButton} />
    </Skeleton>
  );
}

export function PlanPicker({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];

  if (!selectedPlan && plansQuery.isFetching) return <PlanPickerSkeleton />;
  if (!selectedPlan) {
    return (
      <View style={styles.stack}>
        <CheckoutMessage
          status={checkout.status === 'idle' ? 'plansUnavailable' : checkout.status}
        />
        <Button label={t('common.retry')} onPress={plansQuery.refetch} />
      </View>
    );
  }

  const isPurchasing = checkout.status === 'purchasing';
  return (
    <View style={styles.stack}>
      <View role="radiogroup" aria-label={t('paywall.choosePlan')} style={styles.stack}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            yearlySavingPercent={computeYearlySavingPercent(plans)}
            isSelected={plan === selectedPlan}
            isDisabled={checkout.isBusy}
            onSelect={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
      <CheckoutMessage status={checkout.status} />
      <Button
        label={
          isPurchasing
            ? t('paywall.purchasing')
            : t(`paywall.plans.${selectedPlan.id}.subscribe`, { price: selectedPlan.displayPrice })
        }
        isLoading={isPurchasing}
        isDisabled={checkout.isBusy}
        onPress={() => checkout.purchase(selectedPlan.id)}
      />
      <Text variant="caption" color="textTertiary" isCentered>
        {t(`paywall.plans.${selectedPlan.id}.renewal`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  skeletonOption: { height: PLAN_OPTION_HEIGHT, gap: spacing.sm },
  skeletonButton: {
    height: sizes.button,
    marginBottom: spacing.md + typography.caption.lineHeight,
  },
});
