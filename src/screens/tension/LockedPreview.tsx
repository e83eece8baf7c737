import { useNavigation } from '@react-navigation/native';
import { BlurTargetView, BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Text } from '@/components/Text';
import { applyOpacity, radii, spacing, useColors, useThemeName } from '@/theme';

import { DashboardPlaceholder } from './DashboardPlaceholder';

function BlurredPlaceholder() {
  const blurTarget = useRef<View>(null);
  const themeName = useThemeName();
  const { background } = useColors();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BlurTargetView ref={blurTarget} style={styles.placeholder}>
        <DashboardPlaceholder isColored />
      </BlurTargetView>
      <BlurView
        blurTarget={blurTarget}
        blurMethod="dimezisBlurView"
        intensity={45}
        tint={themeName}
        style={StyleSheet.absoluteFill}
      />
      {/* The blur has its own tint, which would end in a visible edge under the header. */}
      <LinearGradient
        colors={[background, applyOpacity(background, 0.25), applyOpacity(background, 0.7)]}
        locations={[0, 0.05, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function LockedPreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.container}>
      <BlurredPlaceholder />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <IconTile icon="lock-closed" size={52} />
          <Text role="heading" variant="heading" isCentered>
            {t('tension.locked.title')}
          </Text>
          <Text color="textSecondary" isCentered>
            {t('tension.locked.message')}
          </Text>
          <Button
            label={t('tension.locked.upgrade')}
            onPress={() => navigation.navigate('Paywall')}
            style={styles.button}
          />
        </Card>
      </ScreenScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  placeholder: { gap: spacing.md, padding: spacing.lg },
  content: { justifyContent: 'center' },
  card: {
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
  },
  button: { alignSelf: 'stretch', marginTop: spacing.xs },
});
