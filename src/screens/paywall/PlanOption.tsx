import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SelectionIcon } from '@/components/inputs/SelectionIcon';
import { Row } from '@/components/rows/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Plan } from '@/services/billing/plans';
import { createStyleHook, spacing } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';
import { joinDetails } from '@/utils/text';

import { formatPricePerMonth } from './planPricing';

export const PLAN_OPTION_HEIGHT = 66;

interface PlanOptionProps {
  plan: Plan;
  yearlySavingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  yearlySavingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`paywall.plans.${plan.id}.name`);
  const details =
    plan.id === 'monthly'
      ? t('paywall.cancelAnyTime')
      : joinDetails(
          t('paywall.pricePerMonth', { price: formatPricePerMonth(plan) }),
          yearlySavingPercent > 0 && t('paywall.saving', { percent: yearlySavingPercent }),
        );

  function handlePress(): void {
    triggerHaptic();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      accessibilityLabel={`${name}, ${plan.displayPrice}, ${details}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
    >
      <Card isPadded={false} style={[styles.option, isSelected && styles.selected]}>
        <Row
          leading={<SelectionIcon isSelected={isSelected} />}
          title={name}
          subtitle={details}
          trailing={<Text variant="headline">{plan.displayPrice}</Text>}
        />
      </Card>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.linkTint },
}));
