import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/client';

import { EmptyState } from './EmptyState';

function getErrorKind(error: unknown): 'offline' | 'rateLimited' | 'server' {
  if (hasErrorCode(error, 'unreachable')) return 'offline';
  if (hasErrorCode(error, 'rate_limited')) return 'rateLimited';
  return 'server';
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const kind = getErrorKind(error);

  return (
    <EmptyState
      icon={kind === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      iconColor={kind === 'offline' ? 'medium' : 'critical'}
      title={t(`common.errors.${kind}.title`)}
      message={t(`common.errors.${kind}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
