import { useTranslation } from 'react-i18next';

import { SECTION_KINDS } from '@/api/reports';
import type { Region } from '@/api/types';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';

import { ReportHeading } from './ReportHeading';
import { SectionCard } from './SectionCard';

/** Without `pendingRegion`, the report is being fetched rather than written. */
export function ReportSkeleton({ pendingRegion }: { pendingRegion: Region | undefined }) {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      {pendingRegion ? (
        <ReportHeading title={t(`common.regions.${pendingRegion}`)} caption={t('report.pending')} />
      ) : (
        <SkeletonBlock width="45%" height={30} />
      )}
      <Skeleton>
        {SECTION_KINDS.map((kind) => (
          <SectionCard key={kind} kind={kind}>
            <SkeletonBlock />
            <SkeletonBlock />
            <SkeletonBlock width="60%" />
          </SectionCard>
        ))}
      </Skeleton>
    </ScreenScrollView>
  );
}
