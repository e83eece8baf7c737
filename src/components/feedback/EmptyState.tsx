import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { applyOpacity, type ColorName, radii, spacing, useColors } from '@/theme';

import { Button } from '../buttons/Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, iconColor = 'link', title, message, action }: EmptyStateProps) {
  const colors = useColors();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const ringStyle = {
    padding: isShortWindow ? spacing.xs : spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors[iconColor === 'link' ? 'highlight' : iconColor], 0.045),
  };

  return (
    <View style={styles.container}>
      <View style={ringStyle}>
        <View style={ringStyle}>
          <View style={[ringStyle, styles.innerRing]}>
            <Icon name={icon} size={isShortWindow ? 24 : 36} color={iconColor} />
          </View>
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  innerRing: { padding: spacing.xl },
  title: { marginTop: spacing.sm },
  button: { width: '100%', maxWidth: 280, marginTop: spacing.md },
});
