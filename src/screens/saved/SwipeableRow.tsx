import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createStyleHook, radii, spacing } from '@/theme';

import type { ItemAction } from './useItemActions';

/** Reveals `actions` when its content is swiped to the left. */
export function SwipeableRow({ actions, children }: PropsWithChildren<{ actions: ItemAction[] }>) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Swipeable
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden={!isOpen} style={styles.actions}>
          {actions.map(({ label, icon, isDestructive, onPress }) => (
            <Touchable
              key={label}
              accessibilityLabel={label}
              tabIndex={isOpen ? 0 : -1}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
              style={[styles.action, isDestructive && styles.destructive]}
            >
              <Icon name={icon} color="onButton" />
              <Text variant="caption" weight="semibold" color="onButton">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The row spans the list's margins, so that the card slides off the edge of the screen.
  container: { marginHorizontal: -spacing.lg },
  content: { marginHorizontal: spacing.lg },
  actions: { flexDirection: 'row', gap: 6, marginLeft: -10, paddingRight: spacing.lg },
  action: {
    minWidth: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.buttonPrimary,
  },
  destructive: { backgroundColor: colors.buttonDestructive },
}));
