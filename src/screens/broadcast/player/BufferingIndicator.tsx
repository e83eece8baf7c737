import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { radii, spacing, useColors } from '@/theme';
import { playerColors } from '@/theme/playerColors';

export function BufferingIndicator() {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('broadcast.player.buffering');

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.indicator}>
      <ActivityIndicator size="large" color={colors.textPrimary} aria-hidden />
      <Text variant="label">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    margin: 'auto',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: playerColors.scrim,
  },
});
