import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusDot } from '@/components/badges/StatusDot';
import { IconButton } from '@/components/buttons/IconButton';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { GlassView } from '@/components/GlassView';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { useConnectionStore, useIsOffline } from '@/stores/connectionStore';
import { radii, sizes, spacing, useColors } from '@/theme';
import { joinSentences } from '@/utils/text';
import { formatUtcTime } from '@/utils/time';

import { MapIcon } from './MapIcon';

const CLOCK_INTERVAL_MS = 5000;
/** In a narrower window, at font scale 1, the app's name does not fit beside the clock. */
const MIN_INLINE_WIDTH = 375;
const CONNECTION_COLORS = { live: 'success', connecting: 'low', offline: 'medium' } as const;

export type MapPanel = 'search' | 'layers' | 'regions';

function StatusPill() {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const time = formatUtcTime(useNow(CLOCK_INTERVAL_MS));
  const socketState = useConnectionStore((state) => (state.isSocketOpen ? 'live' : 'connecting'));
  const connection = useIsOffline() ? 'offline' : socketState;
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;

  return (
    <GlassView
      accessible
      role="heading"
      aria-label={joinSentences(t('common.appName'), t(`map.connection.${connection}`), time)}
      style={styles.pill}
    >
      <MapIcon name="radar" size={20} color={colors.link} />
      <View style={!isStacked && styles.inlineText}>
        <Text
          variant={isStacked ? 'label' : 'headline'}
          weight="semibold"
          maxFontSizeMultiplier={1.2}
        >
          {t('common.appName')}
        </Text>
        <View style={styles.clock}>
          <StatusDot color={CONNECTION_COLORS[connection]} />
          <Text
            variant="mono"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            style={styles.time}
          >
            {time}
          </Text>
        </View>
      </View>
    </GlassView>
  );
}

interface MapHeaderProps {
  hasMapControls: boolean;
  onOpenPanel: (panel: MapPanel) => void;
  /** Receives the height that the header and the offline banner cover. */
  onHeightChange: (height: number) => void;
}

export function MapHeader({ hasMapControls, onOpenPanel, onHeightChange }: MapHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;

  return (
    <View style={styles.overlay}>
      <View
        style={{ paddingTop }}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      >
        <View style={styles.bar}>
          <StatusPill />
          <IconButton
            icon="search"
            accessibilityLabel={t('map.search.label')}
            onPress={() => onOpenPanel('search')}
          />
          <IconButton
            icon="settings-outline"
            accessibilityLabel={t('map.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <OfflineBanner />
      </View>
      {hasMapControls && (
        <View style={styles.controls}>
          <IconButton
            icon="layers"
            accessibilityLabel={t('map.layerSheet.title')}
            onPress={() => onOpenPanel('layers')}
          />
          <IconButton
            icon="scan-outline"
            accessibilityLabel={t('map.regionSheet.title')}
            onPress={() => onOpenPanel('regions')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  pill: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  inlineText: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  clock: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  time: { letterSpacing: 0 },
  controls: {
    alignSelf: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.md,
    marginRight: spacing.lg,
  },
});
