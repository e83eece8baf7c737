import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { TextButton } from '@/components/buttons/TextButton';
import { ActionBar } from '@/components/layout/ActionBar';
import { StatusBarScrim } from '@/components/layout/StatusBarScrim';
import { SubscriptionCard } from '@/components/SubscriptionCard';
import { useEntitlement } from '@/hooks/useEntitlement';
import type { RootScreenProps } from '@/navigation/types';
import { createStyleHook, spacing } from '@/theme';

import { BenefitList } from './BenefitList';
import { CheckoutActions } from './CheckoutActions';
import { PaywallHeader } from './PaywallHeader';
import { PlanPicker } from './PlanPicker';
import { type CheckoutStatus, useCheckout } from './useCheckout';
import { usePlanSelection } from './usePlanSelection';

/** In a shorter window, plans that follow the benefits would start out of view. */
const MIN_BENEFITS_FIRST_HEIGHT = 700;

function getConfirmationKey(status: CheckoutStatus): 'alreadyPro' | 'restored' | 'purchased' {
  if (status === 'idle') return 'alreadyPro';
  return status === 'restoring' || status === 'restored' ? 'restored' : 'purchased';
}

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entitlement = useEntitlement();
  const selection = usePlanSelection();
  const checkout = useCheckout();
  const { height } = useWindowDimensions();
  const areBenefitsFirst = !entitlement?.pro && height >= MIN_BENEFITS_FIRST_HEIGHT;

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ScrollView tabIndex={0}>
        <PaywallHeader />
        <View style={styles.body}>
          {areBenefitsFirst && <BenefitList />}
          {entitlement?.pro ? (
            <SubscriptionCard
              title={t(`paywall.confirmations.${getConfirmationKey(checkout.status)}`)}
              entitlement={entitlement}
            />
          ) : (
            <PlanPicker selection={selection} isDisabled={checkout.isBusy} />
          )}
          {!areBenefitsFirst && <BenefitList />}
        </View>
      </ScrollView>

      {entitlement?.pro ? (
        <ActionBar>
          <Button label={t('paywall.continue')} onPress={navigation.goBack} />
        </ActionBar>
      ) : (
        <ActionBar>
          <CheckoutActions selection={selection} checkout={checkout} />
          <View style={styles.links}>
            <TextButton
              label={t(checkout.status === 'restoring' ? 'paywall.restoring' : 'paywall.restore')}
              isDisabled={checkout.isBusy}
              onPress={checkout.restore}
            />
            <TextButton label={t('paywall.terms')} onPress={() => navigation.navigate('Terms')} />
            <TextButton
              label={t('paywall.privacy')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </View>
        </ActionBar>
      )}

      <StatusBarScrim />
      <View style={[styles.closeButton, { top: insets.top, right: insets.right }]}>
        <IconButton
          icon="close"
          accessibilityLabel={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { gap: spacing.lg, padding: spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    marginVertical: -spacing.sm,
  },
  closeButton: { position: 'absolute', marginTop: spacing.sm, marginRight: spacing.lg },
}));
