import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NewsItem } from '@/api/types';
import { IconButton } from '@/components/buttons/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { GlassView } from '@/components/GlassView';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { Text } from '@/components/Text';
import { useDependencies } from '@/dependencies';
import { useNewsItem } from '@/hooks/useNewsItem';
import type { RootScreenProps } from '@/navigation/types';
import { radii, spacing, useColors } from '@/theme';
import { openExternalUrl } from '@/utils/openExternalUrl';

import { ArticlePlaceholder } from './ArticlePlaceholder';

function SourcePage({ url, onNavigate }: { url: string; onNavigate: (url: string) => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { WebView } = useDependencies();
  const paddingBottom = useSafeAreaInsets().bottom;
  const [isLoading, setIsLoading] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  function retryLoad(): void {
    setIsLoading(true);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="globe-outline"
          title={t('article.browser.failedTitle')}
          message={t('article.browser.failedMessage')}
          action={{ label: t('common.retry'), onPress: retryLoad }}
        />
      </ScreenScrollView>
    );
  }

  // A news page is readable long before its load event, so the indicator does not cover it.
  return (
    <View style={[styles.page, { paddingBottom }]}>
      <WebView
        accessibilityLabel={t('article.browser.page')}
        source={{ uri: url }}
        allowsBackForwardNavigationGestures
        allowsInlineMediaPlayback
        onLoad={() => setIsLoading(false)}
        onError={() => setHasFailed(true)}
        onNavigationStateChange={(state) => onNavigate(state.url)}
      />
      {isLoading && (
        <GlassView style={styles.loadingIndicator}>
          <ActivityIndicator color={colors.link} aria-hidden />
          <Text variant="label">{t('common.loading')}</Text>
        </GlassView>
      )}
    </View>
  );
}

function Browser({ item }: { item: NewsItem }) {
  const { t } = useTranslation();
  const [currentUrl, setCurrentUrl] = useState(item.url);

  return (
    <Screen>
      <StackHeader title={item.source} subtitle={URL.parse(currentUrl)?.hostname}>
        <IconButton
          icon="compass-outline"
          accessibilityLabel={t('article.browser.openExternally')}
          onPress={() => openExternalUrl(item.url)}
        />
      </StackHeader>
      <SourcePage url={item.url} onNavigate={setCurrentUrl} />
    </Screen>
  );
}

export function BrowserScreen({ route }: RootScreenProps<'Browser'>) {
  const { item, error, refetch } = useNewsItem(route.params.newsId);
  return item ? <Browser item={item} /> : <ArticlePlaceholder error={error} onRetry={refetch} />;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  loadingIndicator: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
