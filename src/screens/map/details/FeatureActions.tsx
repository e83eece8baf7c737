import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { resetFeedFilter } from '@/stores/feedFilterStore';
import { spacing } from '@/theme';

import type { Feature } from '../mapItems';

export function FeatureActions({ feature }: { feature: Feature }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newsId = feature.layer === 'movement' ? feature.newsId : null;

  function openRelatedNews(): void {
    resetFeedFilter({ region: feature.region });
    navigation.navigate('Tabs', { screen: 'Feed' });
  }

  return (
    <View style={styles.actions}>
      {newsId && (
        <Button
          variant="secondary"
          label={t('map.card.readArticle')}
          onPress={() => navigation.navigate('Article', { newsId })}
          style={styles.button}
        />
      )}
      <Button
        icon={newsId ? undefined : 'newspaper-outline'}
        label={t('map.card.relatedNews')}
        onPress={openRelatedNews}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  button: { flex: 1 },
});
