import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StreamStatus } from '@/api/streams';
import { Text } from '@/components/Text';
import { createStyleHook, radii } from '@/theme';

/** Opaque, unlike `Badge`, so that it stays readable over a map or video. */
export function StreamStatusBadge({ status }: { status: StreamStatus }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.badge, styles[status]]}>
      <Text
        variant="badge"
        color={status === 'live' ? 'onButton' : 'textPrimary'}
        style={styles.label}
      >
        {t(`broadcast.status.${status}`)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: radii.badge },
  live: { backgroundColor: colors.buttonDestructive },
  offline: { backgroundColor: colors.track },
  label: { textTransform: 'uppercase', letterSpacing: 0.3 },
}));
