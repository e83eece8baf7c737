import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/theme';

import { SourceNumber } from './SourceNumber';

const CITATION_PATTERN = /\[(\d+)\]/g;
/** Matches a citation, with a final full stop if one follows it, or else a word. */
const TOKEN_PATTERN = /\[(\d+)\](?:\.$)?|(?:(?!\[\d+\])\S)+/g;

interface CitedPointProps {
  point: string;
  onPress: (sourceNumbers: number[]) => void;
}

/** The whole point is the touch target, because a citation alone is too small for a thumb. */
export function CitedPoint({ point, onPress }: CitedPointProps) {
  const { t } = useTranslation();
  const sourceNumbers = [...point.matchAll(CITATION_PATTERN)].map(([, digits]) => Number(digits));
  const label = point.replace(
    CITATION_PATTERN,
    (_citation, number: string) => `(${t('report.sourceNumber', { number })})`,
  );

  // Words wrap as flex items, since iOS and Android align a view inside text differently.
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={t('report.citationHint')}
      onPress={() => onPress(sourceNumbers)}
      style={styles.point}
    >
      <View style={styles.tokens}>
        {[...point.matchAll(TOKEN_PATTERN)].map(([word, digits], index) =>
          digits ? (
            <SourceNumber key={index} number={Number(digits)} />
          ) : (
            <Text key={index} color="textSecondary">
              {word}
            </Text>
          ),
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  point: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  tokens: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: 1,
  },
});
