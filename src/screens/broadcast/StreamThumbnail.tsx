import { StyleSheet, View } from 'react-native';

import type { Stream } from '@/api/streams';
import { Badge } from '@/components/badges/Badge';
import { StateMediaBadge } from '@/components/badges/StateMediaBadge';
import { Icon } from '@/components/Icon';
import { StaticMap } from '@/components/StaticMap';
import { createStyleHook, opacities, radii, spacing, useColors } from '@/theme';

import { StreamStatusBadge } from './StreamStatusBadge';

export const THUMBNAIL_HEIGHT = 98;
const PLAY_ICON_DIAMETER = 30;

interface StreamThumbnailProps {
  stream: Stream;
  localTime: string | null;
  /** False while the phone is offline, when a cached status may be out of date. */
  isStatusKnown: boolean;
}

/** A map of where the stream comes from, with its badges. */
export function StreamThumbnail({ stream, localTime, isStatusKnown }: StreamThumbnailProps) {
  const styles = useStyles();
  const colors = useColors();
  const { latitude, longitude } = stream;
  const center = latitude !== null && longitude !== null ? { latitude, longitude } : undefined;
  const isLive = stream.status === 'live';

  return (
    <View>
      <View style={!isLive && styles.dimmed}>
        <StaticMap
          height={THUMBNAIL_HEIGHT}
          countryCode={stream.countryCode}
          center={center}
          markerColor={center && colors.link}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {isStatusKnown && (
          <View style={styles.statusRow}>
            <StreamStatusBadge status={stream.status} />
            <View style={styles.playIcon}>
              <Icon name={isLive ? 'play' : 'videocam-off'} size={14} />
            </View>
          </View>
        )}
        <View style={styles.badges}>
          {stream.ownership === 'state' && <StateMediaBadge />}
          {localTime && <Badge label={localTime} color="textSecondary" icon="time-outline" />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  dimmed: { opacity: opacities.disabled },
  overlay: { padding: spacing.sm },
  statusRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  playIcon: {
    width: PLAY_ICON_DIAMETER,
    height: PLAY_ICON_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  badges: {
    alignSelf: 'flex-start',
    marginTop: 'auto',
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
}));
