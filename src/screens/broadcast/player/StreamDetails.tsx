import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Stream } from '@/api/streams';
import { StateMediaBadge } from '@/components/badges/StateMediaBadge';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

import { describeStream, formatLocalTime } from '../streamText';

export function StreamDetails({ stream, maxLineCount }: { stream: Stream; maxLineCount: number }) {
  const { t } = useTranslation();
  const localTime = formatLocalTime(stream, useNow());
  const { title, subtitle } = describeStream(stream);

  return (
    <View style={styles.details}>
      <Text role="heading" variant="headline" numberOfLines={1}>
        {title}
      </Text>
      <View style={styles.subtitleLine}>
        <Text variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
          {joinDetails(subtitle, localTime)}
        </Text>
        {stream.ownership === 'state' && <StateMediaBadge />}
      </View>
      {stream.credit && (
        <Text variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
          {t('broadcast.player.credit', { credit: stream.credit })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
  subtitleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
