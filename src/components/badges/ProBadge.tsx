import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook, radii } from '@/theme';

import { Text } from '../Text';

export function ProBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="badge" weight="bold" color="onPro">
        {t('common.pro')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
    backgroundColor: colors.pro,
  },
}));
