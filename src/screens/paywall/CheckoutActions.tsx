import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { Text } from '@/components/Text';

import { CheckoutMessage } from './CheckoutMessage';
import type { Checkout } from './useCheckout';
import type { PlanSelection } from './usePlanSelection';

interface CheckoutActionsProps {
  selection: PlanSelection;
  checkout: Checkout;
}

export function CheckoutActions({ selection, checkout }: CheckoutActionsProps) {
  const { t } = useTranslation();
  const { status } = checkout;
  const plan = selection.selectedPlan;

  if (selection.isLoading) {
    return <Button label={t('paywall.loadingPlans')} isLoading onPress={selection.reloadPlans} />;
  }
  if (!plan) {
    return (
      <>
        <CheckoutMessage status={status === 'idle' ? 'plansUnavailable' : status} />
        <Button label={t('common.retry')} onPress={selection.reloadPlans} />
      </>
    );
  }

  const subscribeLabel = t(`paywall.plans.${plan.id}.subscribe`, { price: plan.displayPrice });
  return (
    <>
      <CheckoutMessage status={status} />
      <Button
        label={status === 'purchasing' ? t('paywall.purchasing') : subscribeLabel}
        isLoading={status === 'purchasing'}
        isDisabled={checkout.isBusy || status === 'pending' || status === 'unconfirmed'}
        onPress={() => checkout.purchase(plan.id)}
      />
      <Text variant="caption" color="textTertiary" isCentered>
        {t(`paywall.plans.${plan.id}.renewal`)}
      </Text>
    </>
  );
}
