import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SituationReport } from '@/api/reports';
import { IconButton } from '@/components/buttons/IconButton';
import { Callout } from '@/components/feedback/Callout';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Section } from '@/components/layout/Section';
import { StackHeader } from '@/components/layout/StackHeader';
import { RowGroup } from '@/components/rows/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { useSaveToggle } from '@/hooks/useSaveToggle';
import { useShareText } from '@/hooks/useShareText';
import { formatReportByline, formatReportText } from '@/utils/reports';

import { CitedPoint } from './CitedPoint';
import { ReportHeading } from './ReportHeading';
import { SectionCard } from './SectionCard';
import { SourceRow } from './SourceRow';

export function ReadyReport({ report }: { report: SituationReport }) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const openArticle = useOpenArticle();
  const { isSaved, toggleSaved } = useSaveToggle({ kind: 'report', snapshot: report });
  const [citedNumbers, setCitedNumbers] = useState<number[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showCitedSources(sourceNumbers: number[]): void {
    setCitedNumbers(sourceNumbers);
    setIsSheetOpen(true);
  }

  const sourceRows = report.sources.map((item, index) => (
    <SourceRow
      key={item.id}
      number={index + 1}
      item={item}
      onPress={() => {
        setIsSheetOpen(false);
        openArticle(item);
      }}
    />
  ));

  return (
    <Screen>
      <StackHeader title={t('report.title')}>
        <IconButton
          icon="share-outline"
          accessibilityLabel={t('report.share')}
          onPress={() => shareText(formatReportText(report))}
        />
        <IconButton
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          accessibilityLabel={t(isSaved ? 'report.remove' : 'report.save')}
          isActive={isSaved}
          onPress={toggleSaved}
        />
      </StackHeader>
      <ScreenScrollView>
        <ReportHeading
          title={t(`common.regions.${report.region}`)}
          caption={formatReportByline(report)}
        />
        {report.sections.map(({ kind, points }) => (
          <SectionCard key={kind} kind={kind}>
            {points.map((point, index) => (
              <CitedPoint key={index} point={point} onPress={showCitedSources} />
            ))}
          </SectionCard>
        ))}
        <Callout>{t('report.disclaimer', { model: report.model })}</Callout>
        <Section title={t('report.sources')}>
          <RowGroup>{sourceRows}</RowGroup>
        </Section>
      </ScreenScrollView>
      <Sheet
        title={t('report.citedSources')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <View>{sourceRows.filter((_row, index) => citedNumbers.includes(index + 1))}</View>
      </Sheet>
    </Screen>
  );
}
