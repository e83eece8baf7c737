import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { AlertHistoryScreen } from '@/screens/alerts/AlertHistoryScreen';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { ArticleScreen } from '@/screens/article/ArticleScreen';
import { BrowserScreen } from '@/screens/article/BrowserScreen';
import { PlayerScreen } from '@/screens/broadcast/player/PlayerScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { ReportScreen } from '@/screens/report/ReportScreen';
import { NoteScreen } from '@/screens/saved/NoteScreen';
import { LegalScreen } from '@/screens/settings/LegalScreen';
import { RatingsScreen } from '@/screens/settings/RatingsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { DataSourcesScreen } from '@/screens/settings/sources/DataSourcesScreen';
import { PairDetailScreen } from '@/screens/tension/pair/PairDetailScreen';
import { WatchlistScreen } from '@/screens/watchlist/WatchlistScreen';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

export function RootStack() {
  const isMotionReduced = useReducedMotion();
  const animation = isMotionReduced ? 'none' : 'default';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation, cardStyle: { flex: 1 } }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Article" component={ArticleScreen} />
      <Stack.Screen name="Browser" component={BrowserScreen} />
      <Stack.Screen name="Watchlist" component={WatchlistScreen} />
      <Stack.Screen name="PairDetail" component={PairDetailScreen} />
      <Stack.Screen name="Note" component={NoteScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      {/* The window can rotate as the player closes, which would displace a sliding card. */}
      <Stack.Screen name="Player" component={PlayerScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="AlertHistory" component={AlertHistoryScreen} />
      <Stack.Screen name="DataSources" component={DataSourcesScreen} />
      <Stack.Screen name="Ratings" component={RatingsScreen} />
      <Stack.Screen name="Privacy" component={LegalScreen} />
      <Stack.Screen name="Terms" component={LegalScreen} />
    </Stack.Navigator>
  );
}
