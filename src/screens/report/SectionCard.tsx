import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportSection } from '@/api/reports';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

const SECTION_ICONS: Record<ReportSection['kind'], IconName> = {
  summary: 'document-text-outline',
  key_actors: 'people-outline',
  risks: 'warning-outline',
  outlook: 'telescope-outline',
};

export function SectionCard({ kind, children }: PropsWithChildren<Pick<ReportSection, 'kind'>>) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={SECTION_ICONS[kind]} size={18} color="link" />
        <Text role="heading" weight="semibold">
          {t(`report.sections.${kind}`)}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
