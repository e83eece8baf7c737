import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { StatusBarScrim } from '@/components/StatusBarScrim';
import { SubscriptionCard } from '@/components/SubscriptionCard';
import { TextButton } from '@/components/TextButton';
import { useSafeBottom } from '@/hooks/useBottomInset';
import { useEntitlement } from '@/hooks/useEntitlement';
import type { RootScreenProps } from '@/navigation/types';
import { createStyleHook, spacing } from '@/theme';

import { BenefitList } from './BenefitList';
import { PaywallHeader } from './PaywallHeader';
import { PlanPicker } from './PlanPicker';
import { type CheckoutStatus, useCheckout } from './useCheckout';

function getConfirmationKey(status: CheckoutStatus): 'alreadyPro' | 'restored' | 'purchased' {
  if (status === 'idle') return 'alreadyPro';
  return status === 'restoring' || status === 'restored' ? 'restored' : 'purchased';
}

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useSafeBottom();
  const entitlement = useEntitlement();
  const checkout = useCheckout();

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ScrollView contentContainerStyle={[styles.scrollContent, { paddingBottom }]}>
        <PaywallHeader />
        <View style={styles.body}>
          <BenefitList />
          {entitlement?.pro ? (
            <>
              <SubscriptionCard
                title={t(`paywall.confirmations.${getConfirmationKey(checkout.status)}`)}
                entitlement={entitlement}
              />
              <Button label={t('paywall.continue')} onPress={navigation.goBack} />
            </>
          ) : (
            <PlanPicker checkout={checkout} />
          )}
        </View>
        <View style={styles.links}>
          {!entitlement?.pro && (
            <TextButton
              label={t(checkout.status === 'restoring' ? 'paywall.restoring' : 'paywall.restore')}
              isDisabled={checkout.isBusy}
              onPress={checkout.restore}
            />
          )}
          <TextButton label={t('paywall.terms')} onPress={() => navigation.navigate('Terms')} />
          <TextButton label={t('paywall.privacy')} onPress={() => navigation.navigate('Privacy')} />
        </View>
      </ScrollView>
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
  scrollContent: { flexGrow: 1 },
  body: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
  closeButton: { position: 'absolute', marginTop: spacing.sm, marginRight: spacing.lg },
}));
