import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';

import type { TileState } from './data/useTiles';
import { ProgressBar } from './ProgressBar';

/** Stands in for the map until its tiles are readable. */
export function TilePlaceholder({ tiles }: { tiles: TileState }) {
  const { t } = useTranslation();

  if (tiles.hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        iconColor="critical"
        title={t('map.tiles.failedTitle')}
        message={t('map.tiles.failedMessage')}
        action={{ label: t('common.retry'), onPress: tiles.retry }}
      />
    );
  }

  const title = t('map.tiles.preparingTitle');
  return (
    <View style={styles.container}>
      <View>
        <EmptyState icon="earth" title={title} message={t('map.tiles.preparingMessage')} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuenow={Math.round(tiles.progress * 100)}
        style={styles.progress}
      >
        <ProgressBar fraction={tiles.progress} width={180} color="link" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  progress: { alignSelf: 'center' },
});
