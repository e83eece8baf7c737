import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Region } from '@/api/types';

export type TabParamList = {
  /** With `newsId`, the map opens on that item's location. */
  Map: { newsId?: string } | undefined;
  Feed: undefined;
  Tension: undefined;
  Broadcast: undefined;
  Saved: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Article: { newsId: string };
  Browser: { newsId: string };
  Watchlist: undefined;
  PairDetail: { pairId: string };
  Note: { savedItemId: string };
  /** `reportId` opens a report and `region` starts one. With neither, it asks for a region. */
  Report: { reportId?: string; region?: Region } | undefined;
  Player: { streamId: string };
  Paywall: undefined;
  Settings: undefined;
  Alerts: undefined;
  AlertHistory: undefined;
  DataSources: undefined;
  Ratings: undefined;
  Privacy: undefined;
  Terms: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
