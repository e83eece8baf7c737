import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/buttons/TextButton';
import { Text } from '@/components/Text';
import { useIsOffline } from '@/stores/connectionStore';
import { spacing, useColors } from '@/theme';

import type { NewsPages } from './data/useNewsPages';

function FooterMessage({ message, onRetry }: { message: string; onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textTertiary" isCentered>
        {message}
      </Text>
      {onRetry && <TextButton label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

export function FeedFooter({ pages }: { pages: NewsPages }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const { query, loadNextPage, nextPageStatus } = pages;

  if (isOffline) return <FooterMessage message={t('feed.endOfCache')} />;
  if (query.isLoadingError)
    return <FooterMessage message={t('feed.loadMoreFailed')} onRetry={query.refetch} />;
  if (nextPageStatus === 'error')
    return <FooterMessage message={t('feed.loadMoreFailed')} onRetry={loadNextPage} />;
  if (query.data?.nextCursor === null) return <FooterMessage message={t('feed.endOfList')} />;

  // The button covers a page that added no row, after which the list reports no new end.
  return (
    <View style={styles.footer}>
      {query.isPending || nextPageStatus === 'pending' ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textTertiary} />
      ) : (
        <TextButton label={t('feed.loadMore')} onPress={loadNextPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 64, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.md },
});
