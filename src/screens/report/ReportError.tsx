import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/client';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import type { RootScreenProps } from '@/navigation/types';

/** Says why a report request was refused, and offers the next step. */
export function ReportError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Report'>['navigation']>();
  const openSaved = () => navigation.popTo('Tabs', { screen: 'Saved' });
  const openPaywall = () => navigation.navigate('Paywall');
  const chooseRegion = () => navigation.replaceParams({});
  const states = [
    { code: 'report_limit_reached', icon: 'hourglass', color: 'medium', onPress: openSaved },
    { code: 'region_empty', icon: 'newspaper', color: 'link', onPress: chooseRegion },
    { code: 'reports_disabled', icon: 'power', color: 'low', onPress: openSaved },
    { code: 'pro_required', icon: 'lock-closed', color: 'pro', onPress: openPaywall },
    { code: 'not_found', icon: 'document-text', color: 'link', onPress: chooseRegion },
    { code: 'unreachable', icon: 'cloud-offline', color: 'medium', onPress: onRetry },
  ] as const;

  const state = states.find(({ code }) => hasErrorCode(error, code));
  if (!state) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={`${state.icon}-outline`}
      iconColor={state.color}
      title={t(`report.errors.${state.code}.title`)}
      message={t(`report.errors.${state.code}.message`)}
      action={{ label: t(`report.errors.${state.code}.action`), onPress: state.onPress }}
    />
  );
}
