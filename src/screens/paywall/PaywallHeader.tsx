import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProBadge } from '@/components/badges/ProBadge';
import { Text } from '@/components/Text';
import { applyOpacity, spacing, useColors } from '@/theme';

import { MapIllustration } from './MapIllustration';

/** The map takes the window height that the rest of the paywall leaves, within these limits. */
const OTHER_CONTENT_HEIGHT = 616;
const MIN_MAP_HEIGHT = 130;
const MAX_MAP_HEIGHT = 300;

export function PaywallHeader() {
  const { t } = useTranslation();
  const { background } = useColors();
  const availableHeight = useWindowDimensions().height - OTHER_CONTENT_HEIGHT;

  return (
    <View>
      <View aria-hidden>
        <MapIllustration
          height={Math.min(MAX_MAP_HEIGHT, Math.max(MIN_MAP_HEIGHT, availableHeight))}
        />
        <LinearGradient
          colors={[applyOpacity(background, 0), background]}
          locations={[0.55, 0.95]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text role="heading" variant="title">
            {t('common.appName')}
          </Text>
          <ProBadge />
        </View>
        <Text color="textSecondary">{t('paywall.tagline')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: -spacing.xxxl, paddingHorizontal: spacing.lg },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
