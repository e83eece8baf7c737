import { Pressable, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  type MessageOptions,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, createStyleHook, spacing } from '@/theme';
import type { NoticeType } from '@/utils/notices';

import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const NOTICE_DURATION_MS = 3000;

const NOTICE_ICONS: Record<NoticeType, { name: IconName; color: ColorName }> = {
  success: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'link' },
  warning: { name: 'alert-circle', color: 'high' },
  danger: { name: 'warning', color: 'critical' },
};

function Notice({ message }: MessageComponentProps) {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + spacing.sm;

  // FlashMessage's own press handling reaches only a component that forwards its responder props.
  function handlePress(): void {
    hideMessage();
    (message as MessageOptions).onPress?.();
  }

  return (
    <Pressable onPress={handlePress} style={{ marginTop }}>
      <Card role="alert" style={styles.notice}>
        <Icon {...NOTICE_ICONS[message.type as NoticeType]} />
        <View style={styles.text}>
          <Text weight="semibold">{message.message}</Text>
          {message.description ? (
            <Text variant="label" weight="regular" color="textSecondary" numberOfLines={3}>
              {message.description}
            </Text>
          ) : null}
        </View>
      </Card>
    </Pressable>
  );
}

/** Renders the flash message that `showNotice` requests. */
export function NoticeHost() {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position="top"
      animated={!isMotionReduced}
      duration={NOTICE_DURATION_MS}
      MessageComponent={Notice}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    borderColor: colors.track,
    boxShadow: [
      { offsetX: 0, offsetY: 8, blurRadius: 24, spreadDistance: -8, color: colors.backdrop },
    ],
  },
  text: { flex: 1, gap: 2 },
}));
