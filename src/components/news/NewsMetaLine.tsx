import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Region } from '@/api/types';
import { spacing } from '@/theme';

import { Text } from '../Text';

interface NewsMetaLineProps {
  badge: ReactNode;
  region: Region | null;
  trailingText?: string;
}

/** The line above a headline: a badge, the region and, at the end, a time. */
export function NewsMetaLine({ badge, region, trailingText }: NewsMetaLineProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      {badge}
      <Text variant="caption" color="textTertiary" style={styles.region}>
        {region && t(`common.regions.${region}`)}
      </Text>
      <Text variant="caption" color="textTertiary" isTabular>
        {trailingText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  region: { flex: 1 },
});
