import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TensionPair } from '@/api/tension';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';
import { getCountryFlag } from '@/utils/countries';
import { joinSentences } from '@/utils/text';

import { Sparkline } from './charts/Sparkline';
import { describeTrend } from './describeTrend';
import { getScoreColor } from './tierLevels';

// Today and the 7 days before it, so that the line's ends match the trend.
const SPARKLINE_POINT_COUNT = 8;
const COMPACT_WIDTH = 360;

/** Lets a long `pairName` wrap after its dash only. */
function restrictLineBreaks(pairName: string): string {
  return pairName.replaceAll(' ', '\u00A0').replace('–\u00A0', '– ');
}

export function PairRow({ pair }: { pair: TensionPair }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const trend = describeTrend(pair.trend);
  const color = getScoreColor(pair);
  const scoreText = t('tension.pairs.score', { score: pair.score });

  return (
    <Touchable
      accessibilityLabel={joinSentences(pair.name, scoreText, trend.fullText)}
      onPress={() => navigation.navigate('PairDetail', { pairId: pair.pairId })}
      style={styles.row}
    >
      <Text variant="headline" allowFontScaling={false}>
        {getCountryFlag(pair.countryA) + getCountryFlag(pair.countryB)}
      </Text>
      <View style={styles.text}>
        <Text weight="medium">{restrictLineBreaks(pair.name)}</Text>
        <View style={styles.trend}>
          {trend.icon && <Icon name={trend.icon} size={12} color={trend.color} />}
          <Text variant="caption" color="textTertiary" style={styles.text}>
            {trend.shortText}
          </Text>
        </View>
      </View>
      <Sparkline
        series={pair.history.slice(-SPARKLINE_POINT_COUNT).map((point) => point.score)}
        color={color}
        width={width / fontScale < COMPACT_WIDTH ? 32 : 56}
      />
      <Text variant="heading" weight="semibold" color={color} isTabular style={styles.score}>
        {pair.score}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  text: { flex: 1 },
  trend: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  score: { minWidth: 30, textAlign: 'right' },
});
