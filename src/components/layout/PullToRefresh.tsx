import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { hasErrorCode } from '@/api/client';
import { useColors } from '@/theme';
import { showNotice } from '@/utils/notices';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  /** A query's `refetch`. */
  onRefresh: () => Promise<{ error: unknown }>;
}

/** A `refreshControl` that spins only after a pull, not during a background refetch. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    const { error } = await onRefresh();
    setIsRefreshing(false);
    if (!error) return;
    const isOffline = hasErrorCode(error, 'unreachable');
    showNotice('warning', t(isOffline ? 'common.refreshOffline' : 'common.refreshFailed'));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textTertiary}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
      // On Android the scroll view passes itself in as `children`.
      {...props}
    />
  );
}
