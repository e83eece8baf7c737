import { StackActions, useNavigation } from '@react-navigation/native';

import type { NewsItem } from '@/api/types';
import { useServices } from '@/services/appServices';

import { getNewsItemKey } from './useNewsItem';

/** Returns a function that opens the article screen, which shows `item` without a request. */
export function useOpenArticle(): (item: NewsItem) => void {
  const navigation = useNavigation();
  const { queryClient } = useServices();

  return (item) => {
    queryClient.setQueryData(getNewsItemKey(item.id), item);
    navigation.dispatch(StackActions.push('Article', { newsId: item.id }));
  };
}
