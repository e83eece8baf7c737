import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/client';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';

interface ArticlePlaceholderProps {
  error: Error | null;
  onRetry: () => void;
}

function ArticleSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="40%" height={20} />
      <SkeletonBlock height={24} />
      <SkeletonBlock width="70%" height={24} />
      <SkeletonBlock width="55%" height={12} />
      <SkeletonBlock />
      <SkeletonBlock width="85%" />
      <SkeletonBlock height={172} />
    </Skeleton>
  );
}

function PlaceholderContent({ error, onRetry }: ArticlePlaceholderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!error) return <ArticleSkeleton />;
  if (!hasErrorCode(error, 'not_found')) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="time-outline"
      title={t('article.notFound.title')}
      message={t('article.notFound.message')}
      action={{ label: t('article.notFound.action'), onPress: navigation.goBack }}
    />
  );
}

/** The screen for an item that has not loaded. */
export function ArticlePlaceholder(props: ArticlePlaceholderProps) {
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <PlaceholderContent {...props} />
      </ScreenScrollView>
    </Screen>
  );
}
