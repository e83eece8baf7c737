import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsItem, NewsLocation } from '@/api/types';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { StaticMap } from '@/components/StaticMap';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing, useColors } from '@/theme';
import { getCountryName } from '@/utils/countries';
import { joinDetails, joinSentences } from '@/utils/text';

const MAP_HEIGHT = 130;
const MAP_LONGITUDE_SPAN = 36;

const PRECISION_ICONS: Record<NewsLocation['precision'], IconName> = {
  site: 'locate',
  city: 'location',
  sea: 'water',
  country: 'flag',
};

interface LocationCardProps {
  item: NewsItem;
  location: NewsLocation;
}

export function LocationCard({ item, location }: LocationCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const countryName = location.country && getCountryName(location.country);
  const isCountryLevel = location.precision === 'country';
  const markerProps = {
    center: location,
    longitudeSpan: MAP_LONGITUDE_SPAN,
    markerColor: colors[item.threat],
  };
  const description = joinDetails(
    location.name,
    isCountryLevel ? t('article.countryLevel') : countryName,
  );

  function showOnMap(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map', params: { newsId: item.id } }));
  }

  return (
    <Touchable
      accessibilityLabel={joinSentences(t('article.showOnMap'), description)}
      onPress={showOnMap}
    >
      <Card isPadded={false}>
        <StaticMap
          height={MAP_HEIGHT}
          countryCode={location.country ?? undefined}
          {...(!isCountryLevel && markerProps)}
        />
        <View style={styles.caption}>
          <Icon name={PRECISION_ICONS[location.precision]} size={16} color="textSecondary" />
          <Text variant="label" weight="regular" style={styles.description}>
            {description}
          </Text>
          <Text variant="label" color="link">
            {t('article.showOnMap')}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  description: { flex: 1 },
});
