import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { ArticleScreen } from '@/screens/article/ArticleScreen';
import { BrowserScreen } from '@/screens/article/BrowserScreen';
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
    </Stack.Navigator>
  );
}
