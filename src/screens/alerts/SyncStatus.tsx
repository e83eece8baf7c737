import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/feedback/Callout';
import { useAlertSyncStore } from '@/stores/alertSyncStore';
import { useIsOffline } from '@/stores/connectionStore';

import { DeliveryWarning } from './DeliveryWarning';

export function SyncStatus() {
  const { t } = useTranslation();
  const { isWaitingToSync, hasRegistrationError } = useAlertSyncStore();
  const isOffline = useIsOffline();

  if (isWaitingToSync) {
    return (
      <Callout icon="sync" iconColor="medium">
        {t('alerts.waitingToSync')}
      </Callout>
    );
  }
  if (hasRegistrationError && !isOffline)
    return <DeliveryWarning>{t('alerts.registrationError')}</DeliveryWarning>;
  return null;
}
