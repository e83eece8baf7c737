import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/client';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';

export function TensionErrorState({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();

  if (!hasErrorCode(error, 'tension_not_ready')) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="speedometer-outline"
      title={t('tension.notReady.title')}
      message={t('tension.notReady.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
