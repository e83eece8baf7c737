import { type PropsWithChildren, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Region } from '@/api/types';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { useIsPro } from '@/hooks/useEntitlement';
import type { RootScreenProps } from '@/navigation/types';

import { ReadyReport } from './ReadyReport';
import { RegionChoice } from './RegionChoice';
import { ReportError } from './ReportError';
import { ReportSkeleton } from './ReportSkeleton';
import { useReport, useStartReport } from './useReport';

function ReportFrame({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('report.title')} />
      {children}
    </Screen>
  );
}

function NewReport({ region, onStart }: { region: Region; onStart: (reportId: string) => void }) {
  const { mutate, error } = useStartReport();
  const startReport = () => mutate(region, { onSuccess: (report) => onStart(report.id) });
  const startReportOnMount = useEffectEvent(startReport);

  useEffect(() => startReportOnMount(), []);

  return (
    <ReportFrame>
      {error ? (
        <ReportError error={error} onRetry={startReport} />
      ) : (
        <ReportSkeleton pendingRegion={region} />
      )}
    </ReportFrame>
  );
}

interface ExistingReportProps {
  reportId: string;
  onRetry: (region: Region) => void;
}

function ExistingReport({ reportId, onRetry }: ExistingReportProps) {
  const { t } = useTranslation();
  const { data: report, error, refetch } = useReport(reportId);

  if (report?.status === 'ready') return <ReadyReport report={report} />;
  if (report?.status === 'failed') {
    return (
      <ReportFrame>
        <EmptyState
          icon="alert-circle-outline"
          iconColor="critical"
          title={t('report.failed.title')}
          message={t('report.failed.message')}
          action={{ label: t('common.retry'), onPress: () => onRetry(report.region) }}
        />
      </ReportFrame>
    );
  }
  return (
    <ReportFrame>
      {error ? (
        <ReportError error={error} onRetry={refetch} />
      ) : (
        <ReportSkeleton pendingRegion={report?.region} />
      )}
    </ReportFrame>
  );
}

export function ReportScreen({ route, navigation }: RootScreenProps<'Report'>) {
  const { reportId, region } = route.params ?? {};
  const isPro = useIsPro();
  const requestReport = (newRegion: Region) => navigation.replaceParams({ region: newRegion });

  if (reportId) return <ExistingReport reportId={reportId} onRetry={requestReport} />;
  if (region && isPro) {
    return (
      <NewReport region={region} onStart={(id) => navigation.replaceParams({ reportId: id })} />
    );
  }
  return (
    <ReportFrame>
      <RegionChoice initialRegion={region} onGenerate={requestReport} />
    </ReportFrame>
  );
}
