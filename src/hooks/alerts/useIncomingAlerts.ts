import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

import { useServices } from '@/services/appServices';
import { triggerHaptic } from '@/utils/haptics';
import { showNotice } from '@/utils/notices';

import { ALERT_HISTORY_KEY } from './useAlertHistory';

const ALERT_DURATION_MS = 8000;

/** Opens the article of a tapped alert, and shows a foreground alert as a flash message. */
export function useIncomingAlerts(): void {
  const { push, queryClient } = useServices();
  const navigation = use(NavigationContainerRefContext);
  // An action dispatched before the navigator mounts is dropped, as a cold start's tap would be.
  const [isNavigationReady, setIsNavigationReady] = useState(() => navigation?.isReady());

  useEffect(() => navigation?.addListener('ready', () => setIsNavigationReady(true)), [navigation]);

  useEffect(() => {
    if (!isNavigationReady) return;

    function openArticle(newsId: string): void {
      navigation?.dispatch(StackActions.push('Article', { newsId }));
    }

    const unsubscribeFromTaps = push.onTap(({ data }) => openArticle(data.newsId));
    const unsubscribeFromArrivals = push.onReceive(({ title, body, data }) => {
      triggerHaptic();
      showNotice(data.threat === 'critical' ? 'danger' : 'warning', title, {
        description: body,
        duration: ALERT_DURATION_MS,
        onPress: () => openArticle(data.newsId),
      });
      void queryClient.invalidateQueries({ queryKey: ALERT_HISTORY_KEY });
    });
    return () => {
      unsubscribeFromTaps();
      unsubscribeFromArrivals();
    };
  }, [isNavigationReady, navigation, push, queryClient]);
}
