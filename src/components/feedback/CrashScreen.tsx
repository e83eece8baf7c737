import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from '../layout/Screen';

/** The error boundary's fallback. Retry starts the app again. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        iconColor="critical"
        title={t('common.errors.crash.title')}
        message={t('common.errors.crash.message')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
