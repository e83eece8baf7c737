import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { createStyleHook, spacing } from '@/theme';

import { getDescription, listFacts } from './featureFacts';
import { NearbyRoutes } from './NearbyRoutes';
import { describeGeometry, describeSource } from './provenance';
import { VulnerabilityCard } from './VulnerabilityCard';
import type { Feature } from '../mapItems';

interface FeatureDetailsProps {
  feature: Feature;
  onOpenRoute: (routeId: string) => void;
}

export function FeatureDetails({ feature, onOpenRoute }: FeatureDetailsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const description = getDescription(feature, useNow());
  const facts = listFacts(feature);

  return (
    <View style={styles.details}>
      {description !== '' && <Text color="textSecondary">{description}</Text>}
      {feature.layer === 'cable' && <VulnerabilityCard cable={feature} />}
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map(({ label, value, isLong }) => (
            <View key={label} accessible style={isLong ? styles.longFact : styles.shortFact}>
              <Text variant="caption" color="textTertiary">
                {label}
              </Text>
              <Text variant={isLong ? 'body' : 'headline'}>{value}</Text>
            </View>
          ))}
        </View>
      )}
      {feature.layer === 'chokepoint' && (
        <>
          <NearbyRoutes
            title={t('map.card.nearbyCables')}
            routes={feature.nearbyCables}
            onPress={onOpenRoute}
          />
          <NearbyRoutes
            title={t('map.card.nearbyPipelines')}
            routes={feature.nearbyPipelines}
            onPress={onOpenRoute}
          />
        </>
      )}
      <View style={styles.provenance}>
        <Text variant="mono" color="textSecondary">
          {describeGeometry(feature)}
        </Text>
        <Text variant="caption" color="textTertiary">
          {describeSource(feature)}
        </Text>
        {feature.layer === 'cable' && (
          <Text variant="caption" color="textTertiary">
            {t('map.vulnerability.method')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  details: { gap: spacing.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.md },
  shortFact: { flexGrow: 1, maxWidth: '100%' },
  longFact: { width: '100%' },
  provenance: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
