import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/feedback/Callout';
import { useIsOffline } from '@/stores/connectionStore';
import { spacing } from '@/theme';

/** Says that the server failed a refresh. Offline, the banner already says so. */
export function StaleFeedCallout() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline) return null;

  return (
    <View style={styles.container}>
      <Callout icon="alert-circle-outline" iconColor="high">
        {t('feed.refreshFailed')}
      </Callout>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: spacing.md } });
