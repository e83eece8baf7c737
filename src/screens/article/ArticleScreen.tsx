import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewsItem } from '@/api/types';
import { IconButton } from '@/components/buttons/IconButton';
import { Callout } from '@/components/feedback/Callout';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { useNewsItem } from '@/hooks/useNewsItem';
import { useShareText } from '@/hooks/useShareText';
import type { RootScreenProps } from '@/navigation/types';
import { markAsRead } from '@/stores/readingStore';
import { formatCitation } from '@/utils/newsItems';

import { ArticleActions } from './ArticleActions';
import { ArticlePlaceholder } from './ArticlePlaceholder';
import { ArticleText } from './ArticleText';
import { FollowCountries } from './FollowCountries';
import { LocationCard } from './LocationCard';
import { RatingCallout } from './RatingCallout';
import { StoryItemList } from './StoryItemList';
import { useStoryItems } from './useStoryItems';

function Article({ item }: { item: NewsItem }) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const story = useStoryItems(item.storyId);
  const otherItems = story.items.filter(({ id }) => id !== item.id);
  const firstReportId = story.isComplete && otherItems.length > 0 ? story.items[0]?.id : undefined;

  useEffect(() => markAsRead(item.id), [item.id]);

  return (
    <Screen>
      <StackHeader>
        <IconButton
          icon="share-outline"
          accessibilityLabel={t('article.share')}
          onPress={() => shareText(formatCitation(item))}
        />
      </StackHeader>
      <ScreenScrollView>
        <ArticleText item={item} isFirstReport={item.id === firstReportId} />
        {item.location && <LocationCard item={item} location={item.location} />}
        <RatingCallout item={item} />
        {item.ownership === 'state' && (
          <Callout icon="business-outline">
            {t('article.stateMedia', { publisher: item.publisher })}
          </Callout>
        )}
        {otherItems.length > 0 && (
          <StoryItemList items={otherItems} firstReportId={firstReportId} />
        )}
        {item.countries.length > 0 && <FollowCountries countryCodes={item.countries} />}
      </ScreenScrollView>
      <ArticleActions item={item} />
    </Screen>
  );
}

export function ArticleScreen({ route }: RootScreenProps<'Article'>) {
  const { item, error, refetch } = useNewsItem(route.params.newsId);
  return item ? <Article item={item} /> : <ArticlePlaceholder error={error} onRetry={refetch} />;
}
