import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Stream } from '@/api/streams';
import { IconButton } from '@/components/buttons/IconButton';
import { spacing } from '@/theme';

import { findAdjacentStreams } from './findAdjacentStreams';

export interface StreamSelection {
  stream: Stream;
  streams: Stream[];
  onSelectStream: (streamId: string) => void;
}

interface SkipButtonProps extends StreamSelection {
  direction: 'previous' | 'next';
}

function SkipButton({ direction, stream, streams, onSelectStream }: SkipButtonProps) {
  const { t } = useTranslation();
  const target = findAdjacentStreams(streams, stream)[direction];
  if (!target) return null;

  return (
    <IconButton
      icon={direction === 'next' ? 'play-skip-forward' : 'play-skip-back'}
      accessibilityLabel={t(`broadcast.player.${direction}.${stream.kind}`)}
      onPress={() => onSelectStream(target.id)}
    />
  );
}

interface PlayerButtonsProps extends StreamSelection {
  isMuted: boolean;
  isLandscape: boolean;
  onToggleMute: () => void;
  onRotate: () => void;
}

export function PlayerButtons({
  isMuted,
  isLandscape,
  onToggleMute,
  onRotate,
  ...selection
}: PlayerButtonsProps) {
  const { t } = useTranslation();

  return (
    <>
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        accessibilityLabel={t(isMuted ? 'broadcast.player.unmute' : 'broadcast.player.mute')}
        isActive={isMuted}
        onPress={onToggleMute}
      />
      <View style={styles.skipButtons}>
        <SkipButton direction="previous" {...selection} />
        <SkipButton direction="next" {...selection} />
      </View>
      <IconButton
        icon={isLandscape ? 'contract' : 'expand'}
        accessibilityLabel={t('broadcast.player.rotate')}
        onPress={onRotate}
      />
    </>
  );
}

const styles = StyleSheet.create({ skipButtons: { flexDirection: 'row', gap: spacing.md } });
