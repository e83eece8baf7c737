import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '@/stores/connectionStore';
import { applyOpacity, createStyleHook, radii, spacing } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** Renders nothing while online. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <View role="alert" style={styles.backing}>
      <View style={styles.banner}>
        <Icon name="cloud-offline-outline" size={16} color="medium" />
        <Text variant="label" color="medium" style={styles.label}>
          {t('common.offlineBanner')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Opaque, so that the tinted banner stays readable over the map.
  backing: {
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    backgroundColor: applyOpacity(colors.medium),
  },
  label: { flex: 1 },
}));
