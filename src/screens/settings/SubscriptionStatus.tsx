import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { LinkRow } from '@/components/rows/LinkRow';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { SubscriptionCard } from '@/components/SubscriptionCard';
import { useEntitlement, useHasUnconfirmedPurchase } from '@/hooks/useEntitlement';

const STATUS_ICONS = { free: 'person', unknown: 'cloud-offline', unconfirmed: 'time' } as const;

export function SubscriptionStatus() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const hasUnconfirmedPurchase = useHasUnconfirmedPurchase();

  if (entitlement?.pro) {
    return <SubscriptionCard title={t('settings.subscription.pro')} entitlement={entitlement} />;
  }

  const planStatus = entitlement ? 'free' : 'unknown';
  const status = hasUnconfirmedPurchase ? 'unconfirmed' : planStatus;
  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={STATUS_ICONS[status]} color="textSecondary" />}
        title={t(`settings.subscription.${status}.title`)}
        subtitle={t(`settings.subscription.${status}.subtitle`)}
      />
      <LinkRow
        leading={<IconTile icon="diamond" color="medium" />}
        title={t('settings.subscription.upgrade')}
        subtitle={t('settings.subscription.upgradeHint')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </RowGroup>
  );
}
