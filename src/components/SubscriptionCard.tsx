import { useTranslation } from 'react-i18next';

import type { Entitlement } from '@/api/billing';
import { useDependencies } from '@/dependencies';
import { showNotice } from '@/utils/notices';
import { joinDetails } from '@/utils/text';
import { formatUtcDate } from '@/utils/time';

import { IconTile } from './IconTile';
import { LinkRow } from './rows/LinkRow';
import { Row } from './rows/Row';
import { RowGroup } from './rows/RowGroup';

function getExpiryKey(willRenew: boolean | null): 'activeUntil' | 'renews' | 'ends' {
  if (willRenew === null) return 'activeUntil';
  return willRenew ? 'renews' : 'ends';
}

interface SubscriptionCardProps {
  title: string;
  entitlement: Entitlement;
}

/** The plan and renewal date of an active subscription, with a link to the store's page for it. */
export function SubscriptionCard({ title, entitlement }: SubscriptionCardProps) {
  const { t } = useTranslation();
  const { storeBilling } = useDependencies();
  const { plan, expiresAt, willRenew } = entitlement;

  function openManagement(): void {
    storeBilling
      .openSubscriptionManagement()
      .catch(() => showNotice('danger', t('subscription.manageFailed')));
  }

  return (
    <RowGroup>
      <Row
        leading={<IconTile icon="checkmark-circle" color="success" />}
        title={title}
        subtitle={joinDetails(
          plan && t(`subscription.plans.${plan}`),
          expiresAt &&
            t(`subscription.${getExpiryKey(willRenew)}`, { date: formatUtcDate(expiresAt) }),
        )}
      />
      <LinkRow
        leading={<IconTile icon="card" />}
        title={t('subscription.manage')}
        subtitle={t('subscription.manageHint')}
        onPress={openManagement}
      />
    </RowGroup>
  );
}
