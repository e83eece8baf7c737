import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BroadcastScreen } from '@/screens/broadcast/BroadcastScreen';
import { FeedScreen } from '@/screens/feed/FeedScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { SavedScreen } from '@/screens/saved/SavedScreen';
import { TensionScreen } from '@/screens/tension/TensionScreen';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Tension" component={TensionScreen} />
      <Tabs.Screen name="Broadcast" component={BroadcastScreen} />
      <Tabs.Screen name="Saved" component={SavedScreen} />
    </Tabs.Navigator>
  );
}
