import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createStyleHook, spacing } from '@/theme';

export function LastVisitDivider() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text variant="caption" color="textTertiary">
        {t('feed.lastVisit')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 2,
    marginBottom: spacing.md,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.track },
}));
